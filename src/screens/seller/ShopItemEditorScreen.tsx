import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SheetPanel } from '../../components/SheetPanel/SheetPanel';
import { useShopItem } from '../../hooks/useShopItems';
import type { StackScreenProps } from '../../types/navigation';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { RequestErrorState } from '../common/RequestErrorState';
import { ShopItemEditor } from './ShopItemEditor';

function ExistingItemEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useShopItem(itemId);
  // The first copy is kept, so that no refetch can reset or unmount the form.
  const [original, setOriginal] = useState(data);
  if (data && !original) {
    setOriginal(data);
  }

  return original ? (
    <ShopItemEditor original={original} />
  ) : (
    <SheetPanel
      isFullHeight
      title={t('seller.editor.editTitle')}
      onClose={navigation.goBack}>
      <ScrollContent>
        {error ? (
          <RequestErrorState error={error} onRetry={refetch} />
        ) : (
          <CardsSkeleton heights={[96, 44, 72, 72, 120]} />
        )}
      </ScrollContent>
    </SheetPanel>
  );
}

export function ShopItemEditorScreen({
  route,
}: StackScreenProps<'ShopItemEditor'>) {
  const { itemId } = route.params;
  return (
    <>
      <FocusedStatusBar background="dark" />
      {itemId === undefined ? (
        <ShopItemEditor original={null} />
      ) : (
        <ExistingItemEditor itemId={itemId} />
      )}
    </>
  );
}
