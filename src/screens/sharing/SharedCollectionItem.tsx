import Eye from 'lucide-react-native/icons/eye';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { MenuSheet } from '../../components/MenuSheet/MenuSheet';
import { SharedCollectionCard } from '../../components/SharedCollectionCard/SharedCollectionCard';
import type { SharedCollection } from '../../types/api';
import { CachedPhoto } from '../common/CachedPhoto';
import { LeaveCollectionSheet } from './LeaveCollectionSheet';
import { styles } from './styles';

interface Props {
  collection: SharedCollection;
  onOpen: () => void;
}

/** A card of the Shared tab, with its menu. */
export function SharedCollectionItem({ collection, onOpen }: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leave' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={styles.listItem}>
      <SharedCollectionCard
        collection={collection}
        renderPhoto={photo => (
          <CachedPhoto
            photo={photo}
            scope={`shared-${collection.ownerId}`}
            fallback={<Icon icon={ImageOff} color="textSecondary" />}
          />
        )}
        onPress={onOpen}
        onMenuPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('sharing.collection.title', {
            name: collection.displayName,
          })}
          items={[
            { label: t('sharing.list.view'), icon: Eye, onPress: onOpen },
            {
              label: t('sharing.leave.menuItem'),
              icon: LogOut,
              isDestructive: true,
              onPress: () => setOpenSheet('leave'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'leave' && (
        <LeaveCollectionSheet collection={collection} onClose={closeSheet} />
      )}
    </View>
  );
}
