import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Price } from '../../components/Price/Price';
import { SplitRow } from '../../components/SplitRow/SplitRow';
import { StockBadge } from '../../components/StockBadge/StockBadge';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useLanguage } from '../../i18n/useLanguage';
import type { ShopItem } from '../../types/api';
import { formatYear, getShortCountryName } from '../../utils/pieceLabels';
import { joinParts } from '../../utils/text';
import { ShopItemThumbnail } from '../shop/ShopItemPhoto';
import { styles } from './styles';

export const ITEM_CARD_HEIGHT = 92;

interface Props {
  item: ShopItem;
  onPress: () => void;
  onMenuPress: () => void;
}

export function SellerItemCard({ item, onPress, onMenuPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card style={styles.itemCard}>
      <Touchable onPress={onPress} style={styles.itemSummary}>
        <ShopItemThumbnail photo={item.photos[0]} item={item} />
        <View style={styles.itemTexts}>
          <Text variant="label" weight="semiBold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts([
              t(`shop.categories.${item.category}`),
              formatYear(item.year, t),
              getShortCountryName(item, language),
            ])}
          </Text>
          <SplitRow>
            <Price amount={item.price} currency={item.currency} />
            <StockBadge item={item} isCountShown />
          </SplitRow>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('seller.items.menu', { title: item.title })}
        variant="plain"
        onPress={onMenuPress}
      />
    </Card>
  );
}
