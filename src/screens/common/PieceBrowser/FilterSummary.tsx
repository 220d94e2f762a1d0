import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup/ChipGroup';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useLanguage } from '../../../i18n/useLanguage';
import { zPieceType } from '../../../types/api';
import type { DisplayPiece } from '../../../types/piece';
import { getCountryKey, getCountryName } from '../../../utils/pieceLabels';
import type { PieceQuery } from '../../../utils/pieceQuery';
import { joinParts } from '../../../utils/text';
import { useStyles } from './styles';

interface Props {
  pieces: DisplayPiece[];
  query: PieceQuery;
  matchCount: number;
  onQueryChange: (query: PieceQuery) => void;
  onClear: () => void;
}

/** The type chips and, during a search, the count of matches. */
export function FilterSummary({
  pieces,
  query,
  matchCount,
  onQueryChange,
  onClear,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { searchText, type, countryKey, condition } = query;
  const isFiltered = Boolean(searchText || type || countryKey || condition);
  const countryPiece =
    countryKey && pieces.find(piece => getCountryKey(piece) === countryKey);
  return (
    <>
      <ChipGroup
        label={t('piece.fields.type')}
        chips={[
          { value: null, label: t('collection.allTypes') },
          ...zPieceType.options.map(value => ({
            value,
            label: t(`piece.typePlurals.${value}`),
          })),
        ]}
        selectedValue={type}
        onSelect={selectedType =>
          onQueryChange({ ...query, type: selectedType })
        }
      />
      {isFiltered && matchCount > 0 && (
        <View style={styles.summary}>
          <Text
            aria-live="polite"
            variant="label"
            color="textSecondary"
            style={styles.summaryText}>
            {joinParts([
              t('common.pieceCount', { count: matchCount }),
              countryPiece && getCountryName(countryPiece, language),
              condition && t(`piece.grades.${condition}`),
            ])}
          </Text>
          <Touchable onPress={onClear} style={styles.clearButton}>
            <Text variant="label" weight="semiBold">
              {t('collection.showAll')}
            </Text>
          </Touchable>
        </View>
      )}
    </>
  );
}
