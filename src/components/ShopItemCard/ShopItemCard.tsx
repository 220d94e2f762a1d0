import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { ShopItem } from '../../types/api';
import { formatItemCaption } from '../../utils/shopItemLabels';
import { Price } from '../Price/Price';
import { SplitRow } from '../SplitRow/SplitRow';
import { StockBadge } from '../StockBadge/StockBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  item: ShopItem;
  image: ReactNode;
  onPress: () => void;
}

export function ShopItemCard({ item, image, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isSoldOut = item.stock === 0;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.imageArea}>
        <View style={isSoldOut && styles.soldOutImage}>{image}</View>
      </View>
      <View style={styles.texts}>
        <View>
          <Text variant="label" weight="semiBold" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {formatItemCaption(item, language, t)}
          </Text>
        </View>
        <SplitRow>
          <Price
            amount={item.price}
            currency={item.currency}
            color={isSoldOut ? 'textSecondary' : 'text'}
          />
          <StockBadge item={item} />
        </SplitRow>
      </View>
    </Touchable>
  );
}
