import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { spacing, useTheme } from '../../styles';
import { formatMonth } from '../../utils/dates';
import { accumulateInvestment } from '../../utils/insights';
import { formatTotal } from '../../utils/money';
import type { MoneyCardProps } from './types';
import { useChartTheme } from './useChartTheme';

const CHART_HEIGHT = 170;

export function InvestmentCard({ pieces, currency }: MoneyCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const theme = useChartTheme();
  const { width } = useWindowDimensions();
  const months = accumulateInvestment(pieces, currency);
  const lastMonth = months.at(-1);
  if (!lastMonth) {
    return null;
  }
  const title = t('insights.investedOverTime', { currency });
  return (
    <Card>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <Text variant="title">
        {formatTotal(lastMonth.totalCents, currency, language)}
      </Text>
      <LineChart
        accessibilityLabel={title}
        data={months.map(({ month, totalCents }) => ({
          month: formatMonth(month, language),
          total: Number(totalCents) / 100,
        }))}
        xKey="month"
        series={[{ yKey: 'total', color: colors.toggle, strokeWidth: 2.5 }]}
        width={width - 2 * (spacing.screen + spacing.md)}
        height={CHART_HEIGHT}
        theme={theme}
        area
        curve="step"
        showDots={false}
        showHorizontalGridLines
        labelStrategy="skip"
        edgeLabelPolicy="shift"
        formatYLabel={value => t('common.number', { value })}
      />
    </Card>
  );
}
