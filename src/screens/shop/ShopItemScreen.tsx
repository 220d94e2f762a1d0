import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ShopItemFacts } from '../../components/ShopItemFacts/ShopItemFacts';
import { ShopItemPlaceholder } from '../../components/ShopItemPlaceholder/ShopItemPlaceholder';
import { useShopItem } from '../../hooks/useShopItems';
import type { ShopItem } from '../../types/api';
import type { StackScreenProps } from '../../types/navigation';
import { StageScreen } from '../common/PhotoStage/StageScreen';
import { usePhotoIndex } from '../common/PhotoStage/usePhotoIndex';
import { BrowseShopButton } from './BrowseShopButton';
import { CartButton } from './CartButton';
import { DetailLoader } from './DetailLoader';
import { ShopItemActions } from './ShopItemActions';

function ItemDetail({ item }: { item: ShopItem }) {
  const [photoIndex, setPhotoIndex] = usePhotoIndex(item.photos.length);
  return (
    <StageScreen
      title={item.title}
      photos={item.photos}
      scope="shop"
      photoIndex={photoIndex}
      onPhotoIndexChange={setPhotoIndex}
      renderFallback={size => <ShopItemPlaceholder item={item} size={size} />}
      headerAction={<CartButton variant="stage" />}
      footer={<ShopItemActions item={item} />}>
      <ShopItemFacts item={item} />
    </StageScreen>
  );
}

export function ShopItemScreen({ route }: StackScreenProps<'ShopItem'>) {
  const { t } = useTranslation();
  const query = useShopItem(route.params.itemId);
  return (
    <DetailLoader
      query={query}
      skeleton={<CardsSkeleton heights={[280, 56, 96, 200]} />}
      notFoundState={
        <EmptyState
          icon={PackageX}
          tone="neutral"
          title={t('shop.item.removedTitle')}
          message={t('shop.item.removedMessage')}>
          <BrowseShopButton />
        </EmptyState>
      }
      renderScreen={item => <ItemDetail item={item} />}
    />
  );
}
