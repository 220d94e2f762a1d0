import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { MAX_FONT_SCALE, typography } from '../../styles';
import type { ShopItem } from '../../types/api';
import { formatPrice } from '../../utils/money';
import { formatYear, getShortCountryName } from '../../utils/pieceLabels';
import { joinParts } from '../../utils/text';
import { StockBadge } from '../StockBadge/StockBadge';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const TITLE_LINE_COUNT = 2;
const HEADING_HEIGHT =
  TITLE_LINE_COUNT * typography.label.lineHeight +
  typography.caption.lineHeight;

interface Props {
  item: ShopItem;
  image: ReactNode;
  onPress: () => void;
}

/** All cards have one height, since FlashList can overlap uneven grid rows. */
export function ShopItemCard({ item, image, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isSoldOut = item.stock === 0;
  // The country is last, so that truncation keeps the year.
  const origin = joinParts([
    formatYear(item.year, t),
    getShortCountryName(item, language),
  ]);
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.imageArea}>
        <View style={isSoldOut && styles.soldOutImage}>{image}</View>
      </View>
      <View style={styles.texts}>
        <View style={{ minHeight: HEADING_HEIGHT * fontScale }}>
          <Text
            variant="label"
            weight="semiBold"
            numberOfLines={TITLE_LINE_COUNT}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {origin || item.sellerName}
          </Text>
        </View>
        <View style={styles.priceRow}>
          <Text
            weight="bold"
            color={isSoldOut ? 'textSecondary' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.price}>
            {formatPrice(item.price, item.currency, language)}
          </Text>
          {item.condition && (
            <Text variant="caption" weight="semiBold" color="textSecondary">
              {t(`piece.grades.${item.condition}`)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.badge}>
        <StockBadge item={item} />
      </View>
    </Touchable>
  );
}
