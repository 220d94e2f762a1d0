import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/Card/Card';
import { Text } from '../../components/Text/Text';
import { CHART_COLORS } from '../../styles';
import { zPieceType } from '../../types/api';
import type { LocalPiece } from '../../types/piece';
import { countPieces } from '../../utils/insights';
import { styles } from './styles';
import { useChartTheme } from './useChartTheme';

const CHART_SIZE = 124;
const TYPE_COLORS = {
  coin: CHART_COLORS.green,
  banknote: CHART_COLORS.violet,
  medal: CHART_COLORS.amber,
};

export function TypeCard({ pieces }: { pieces: LocalPiece[] }) {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const counts = countPieces(pieces, piece => piece.type);
  const slices = zPieceType.options.map(type => ({
    label: t(`piece.typePlurals.${type}`),
    count: counts.get(type) ?? 0,
    color: TYPE_COLORS[type],
  }));
  return (
    <Card style={styles.spacedRow}>
      <PieChart
        accessibilityLabel={t('insights.byType')}
        data={slices}
        valueKey="count"
        labelKey="label"
        colorKey="color"
        width={CHART_SIZE}
        height={CHART_SIZE}
        theme={theme}
        innerRadiusRatio={0.7}
        legend={false}
        centerLabel={
          <Text variant="heading" allowFontScaling={false}>
            {t('common.number', { value: pieces.length })}
          </Text>
        }
      />
      <View style={styles.legend}>
        {slices.map(({ label, count, color }) => (
          <View key={label} accessible style={styles.spacedRow}>
            <View style={[styles.legendDot, { backgroundColor: color }]} />
            <Text variant="label" style={styles.legendLabel}>
              {label}
            </Text>
            <Text variant="label" weight="bold">
              {t('common.number', { value: count })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
