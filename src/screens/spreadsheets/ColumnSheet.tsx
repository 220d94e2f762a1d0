import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/CurrencySheet/CurrencySheet';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import type { ImportField } from '../../types/api';
import { findAmbiguity, type MappedColumn } from '../../utils/columnMapping';
import { AmbiguitySheet } from './AmbiguitySheet';
import { FIELD_LABEL_KEYS, getColumnName } from './labels';

const FIELDS = Object.keys(FIELD_LABEL_KEYS) as ImportField[];

export interface ColumnEdit {
  column: MappedColumn;
  setting: 'field' | 'currency' | 'format';
}

interface Props extends ColumnEdit {
  onChange: (column: MappedColumn) => void;
  onClose: () => void;
}

/** Edits one setting of a column. */
export function ColumnSheet({ column, setting, onChange, onClose }: Props) {
  const { t } = useTranslation();

  if (setting === 'field') {
    return (
      <OptionSheet
        title={t('spreadsheets.mapping.fieldQuestion', {
          column: getColumnName(column, t),
        })}
        options={FIELDS.map(value => ({
          value,
          label: t(FIELD_LABEL_KEYS[value]),
        }))}
        selectedValue={column.field}
        onSelect={field => onChange({ ...column, field })}
        onClose={onClose}
      />
    );
  }
  if (setting === 'currency') {
    return (
      <CurrencySheet
        selectedCode={column.currency}
        onSelect={currency => onChange({ ...column, currency })}
        onClose={onClose}
      />
    );
  }
  const ambiguity = findAmbiguity(column);
  return (
    ambiguity && (
      <AmbiguitySheet
        column={column}
        ambiguity={ambiguity}
        onChange={onChange}
        onClose={onClose}
      />
    )
  );
}
