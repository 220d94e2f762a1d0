import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { GainPercent } from '../../components/GainPercent/GainPercent';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { sumComparablePrices } from '../../utils/insights';
import { formatTotal } from '../../utils/money';
import { styles } from './styles';
import type { MoneyCardProps } from './types';

export function GainCard({ pieces, currency }: MoneyCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { pieceCount, paidCents, sellingCents } = sumComparablePrices(
    pieces,
    currency,
  );
  if (pieceCount === 0) {
    return null;
  }
  return (
    <Card accessible>
      <Text variant="label" color="textSecondary">
        {t(sellingCents < paidCents ? 'insights.loss' : 'insights.gain')}
      </Text>
      <View style={styles.spacedRow}>
        <Text variant="title">
          {formatTotal(sellingCents - paidCents, currency, language)}
        </Text>
        <GainPercent paidCents={paidCents} sellingCents={sellingCents} />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('insights.gainBasis', { count: pieceCount })}
      </Text>
    </Card>
  );
}
