import { useTranslation } from 'react-i18next';
import { ListSection } from '../../components/ListSection/ListSection';
import { Text } from '../../components/Text/Text';
import type { Tone } from '../../styles';
import type { ImportField } from '../../types/api';
import {
  findAmbiguity,
  listColumnsWithCurrency,
  type MappedColumn,
} from '../../utils/columnMapping';
import { joinParts } from '../../utils/text';
import { ColumnRow } from './ColumnRow';
import type { ColumnEdit } from './ColumnSheet';
import { FIELD_LABEL_KEYS, getColumnName } from './labels';

const FIELD_TONES: Partial<Record<ImportField, Tone>> = {
  labeledNote: 'info',
  ignore: 'neutral',
};

interface Props {
  columns: MappedColumn[];
  onEdit: (edit: ColumnEdit) => void;
}

export function ColumnSections({ columns, onEdit }: Props) {
  const { t } = useTranslation();

  function renderFormatRow(column: MappedColumn) {
    const ambiguity = findAmbiguity(column);
    if (!ambiguity) {
      return null;
    }
    const format = column[ambiguity.option];
    return (
      <ColumnRow
        key={column.columnIndex}
        label={t(`spreadsheets.ambiguity.${ambiguity.option}.label`)}
        description={joinParts([getColumnName(column, t), ambiguity.text])}
        value={
          format ? t(`spreadsheets.formats.${format}`) : t('common.choose')
        }
        tone={format ? 'positive' : 'pending'}
        onPress={() => onEdit({ column, setting: 'format' })}
      />
    );
  }

  return (
    <>
      <ListSection title={t('spreadsheets.mapping.formats')}>
        {columns.map(renderFormatRow)}
        {listColumnsWithCurrency(columns).map(column => (
          <ColumnRow
            key={column.columnIndex}
            label={t('piece.fields.currency')}
            description={t('spreadsheets.mapping.currencyHint', {
              column: getColumnName(column, t),
            })}
            value={column.currency}
            tone="positive"
            onPress={() => onEdit({ column, setting: 'currency' })}
          />
        ))}
      </ListSection>
      <ListSection title={t('spreadsheets.mapping.columns')}>
        {columns.map(column => (
          <ColumnRow
            key={column.columnIndex}
            label={getColumnName(column, t)}
            description={joinParts(column.sampleValues)}
            value={t(FIELD_LABEL_KEYS[column.field])}
            tone={FIELD_TONES[column.field] ?? 'positive'}
            onPress={() => onEdit({ column, setting: 'field' })}
          />
        ))}
      </ListSection>
      <Text variant="label" color="textSecondary">
        {t('spreadsheets.mapping.notesHint')}
      </Text>
    </>
  );
}
