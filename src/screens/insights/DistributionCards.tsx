import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { CHART_COLORS } from '../../styles';
import { zCondition } from '../../types/api';
import type { LocalPiece } from '../../types/piece';
import { countPieces, getDecade } from '../../utils/insights';
import { formatCondition } from '../../utils/pieceLabels';
import { countCountries } from '../../utils/pieceQuery';
import { BarCard } from './BarCard';

interface Props {
  pieces: LocalPiece[];
  onCountryPress: (countryKey: string) => void;
}

export function DistributionCards({ pieces, onCountryPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const conditionCounts = countPieces(pieces, piece => piece.condition);
  return (
    <>
      <BarCard
        title={t('insights.countries')}
        color={CHART_COLORS.cyan}
        collapsedBarCount={5}
        bars={countCountries(pieces, language)
          .sort((left, right) => right.pieceCount - left.pieceCount)
          .map(({ key, name, pieceCount }) => ({
            label: name,
            count: pieceCount,
            onPress: () => onCountryPress(key),
          }))}
      />
      <BarCard
        title={t('insights.decades')}
        color={CHART_COLORS.violet}
        collapsedBarCount={5}
        bars={[...countPieces(pieces, getDecade)]
          .sort(([leftDecade], [rightDecade]) => rightDecade - leftDecade)
          .map(([decade, count]) => ({
            label: t(decade < 0 ? 'insights.decadeBc' : 'insights.decade', {
              decade: Math.abs(decade),
            }),
            count,
          }))}
      />
      <BarCard
        title={t('piece.fields.condition')}
        color={CHART_COLORS.amber}
        bars={zCondition.options
          .map(condition => ({
            label: formatCondition(condition, t),
            count: conditionCounts.get(condition) ?? 0,
          }))
          .filter(bar => bar.count > 0)
          .reverse()}
      />
    </>
  );
}
