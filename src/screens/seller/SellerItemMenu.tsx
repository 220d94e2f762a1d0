import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet/MenuSheet';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { useSetItemStatus } from '../../hooks/useShopItems';
import type { ShopItem, ShopItemStatus } from '../../types/api';

interface Props {
  item: ShopItem;
  onClose: () => void;
}

export function SellerItemMenu({ item, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const statusChange = useSetItemStatus(item.id);
  const params = { itemId: item.id };

  // The callbacks of `mutate` would not run, since the menu has unmounted.
  const setStatus = (status: ShopItemStatus) =>
    statusChange
      .mutateAsync(status)
      .then(
        () => showToast(t(`seller.items.statusChanged.${status}`)),
        showError,
      );

  return (
    <MenuSheet
      title={item.title}
      items={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('ShopItemEditor', params),
        },
        {
          label: t('seller.items.view'),
          icon: Eye,
          onPress: () => navigation.navigate('ShopItem', params),
        },
        {
          label: t('seller.items.archive'),
          description: t('seller.items.archiveHint'),
          icon: Archive,
          isHidden: item.status === 'archived',
          onPress: () => setStatus('archived'),
        },
        {
          label: t('seller.items.restore'),
          description: t('seller.items.restoreHint'),
          icon: ArchiveRestore,
          isHidden: item.status === 'active',
          onPress: () => setStatus('active'),
        },
      ]}
      onClose={onClose}
    />
  );
}
