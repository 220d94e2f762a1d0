import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { DisplayPiece } from '../../types/piece';
import { formatPrice, toCents } from '../../utils/money';
import { Card } from '../Card/Card';
import { GainPercent } from '../GainPercent/GainPercent';
import { PrivateMark } from '../PrivateMark/PrivateMark';
import { Text } from '../Text/Text';
import { styles } from './styles';

export function PriceCards({ piece }: { piece: DisplayPiece }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pricePaid, sellingPrice, currency } = piece;
  if (!currency || !(pricePaid || sellingPrice)) {
    return null;
  }
  return (
    <View style={styles.prices}>
      {pricePaid && (
        <Card style={styles.price}>
          <View style={styles.priceLabel}>
            <Text variant="caption" color="textSecondary">
              {t('piece.fields.pricePaid')}
            </Text>
            <PrivateMark />
          </View>
          <Text variant="heading">
            {formatPrice(pricePaid, currency, language)}
          </Text>
        </Card>
      )}
      {sellingPrice && (
        <Card style={styles.price}>
          <Text variant="caption" color="textSecondary">
            {t('piece.fields.sellingPrice')}
          </Text>
          <View style={styles.priceValue}>
            <Text variant="heading">
              {formatPrice(sellingPrice, currency, language)}
            </Text>
            {pricePaid && (
              <GainPercent
                paidCents={toCents(pricePaid)}
                sellingCents={toCents(sellingPrice)}
              />
            )}
          </View>
        </Card>
      )}
    </View>
  );
}
