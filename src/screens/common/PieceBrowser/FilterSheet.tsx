import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ChipGroup } from '../../../components/ChipGroup/ChipGroup';
import { Field } from '../../../components/Field/Field';
import { ScrollContent } from '../../../components/ScrollContent/ScrollContent';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useLanguage } from '../../../i18n/useLanguage';
import { zCondition } from '../../../types/api';
import type { DisplayPiece } from '../../../types/piece';
import {
  countCountries,
  DEFAULT_QUERY,
  type PieceQuery,
  SORT_ORDERS,
} from '../../../utils/pieceQuery';

export interface FilterSheetProps {
  pieces: DisplayPiece[];
  query: PieceQuery;
  matchCount: number;
  onQueryChange: (query: PieceQuery) => void;
  onClose: () => void;
}

export function FilterSheet({
  pieces,
  query,
  matchCount,
  onQueryChange,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const countries = useMemo(
    () => countCountries(pieces, language),
    [pieces, language],
  );
  const hasPrices = pieces.some(piece => piece.sellingPrice ?? piece.pricePaid);
  const sortOrders = SORT_ORDERS.filter(
    sortOrder => sortOrder !== 'value' || hasPrices,
  );
  const anyChip = { value: null, label: t('collection.any') };

  function renderGroup<Name extends keyof PieceQuery>(
    name: Name,
    label: string,
    chips: { value: PieceQuery[Name]; label: string }[],
  ) {
    return (
      <Field label={label}>
        <ChipGroup
          isWrapping
          label={label}
          chips={chips}
          selectedValue={query[name]}
          onSelect={value => onQueryChange({ ...query, [name]: value })}
        />
      </Field>
    );
  }

  return (
    <Sheet
      title={t('collection.sortAndFilter')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('collection.reset')}
            variant="secondary"
            flexGrow={1}
            onPress={() => onQueryChange(DEFAULT_QUERY)}
          />
          <Button
            label={t('collection.showMatches', { count: matchCount })}
            flexGrow={3}
            onPress={onClose}
          />
        </>
      }>
      <ScrollContent>
        {renderGroup(
          'sortOrder',
          t('collection.sortBy'),
          sortOrders.map(value => ({
            value,
            label: t(`collection.sortOrders.${value}`),
          })),
        )}
        {renderGroup('condition', t('piece.fields.condition'), [
          anyChip,
          ...zCondition.options.map(value => ({
            value,
            label: t(`piece.grades.${value}`),
          })),
        ])}
        {renderGroup('countryKey', t('piece.fields.country'), [
          anyChip,
          ...countries.map(({ key, name, pieceCount }) => ({
            value: key,
            label: `${name} · ${pieceCount}`,
          })),
        ])}
      </ScrollContent>
    </Sheet>
  );
}
