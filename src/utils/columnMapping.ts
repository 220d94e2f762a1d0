import type {
  ColumnDescription,
  ColumnMapping,
  DateOrder,
  DecimalSeparator,
  ImportField,
  Language,
} from '../types/api';
import { LOCALES } from './locale';
import { formatMoneyInput } from './money';

/** A detected column with the user's choices. */
export interface MappedColumn extends ColumnDescription {
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

export interface Ambiguity {
  option: 'decimalSeparator' | 'dateOrder';
  /** A cell that can be read in two ways. */
  text: string;
}

const AMOUNT_FIELDS: ImportField[] = [
  'pricePaid',
  'unitPricePaid',
  'sellingPrice',
];
const DATE_FIELDS: ImportField[] = ['acquiredAt', 'createdAt'];
const REPEATABLE_FIELDS: ImportField[] = ['notes', 'labeledNote', 'ignore'];
const IDENTIFYING_FIELDS: ImportField[] = [
  'denomination',
  'unit',
  'title',
  'exportedId',
];
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Replaces one column. Another column with the same field moves to the notes. */
export function replaceColumn(
  columns: MappedColumn[],
  changedColumn: MappedColumn,
): MappedColumn[] {
  const { columnIndex, field } = changedColumn;
  return columns.map(column => {
    if (column.columnIndex === columnIndex) {
      return changedColumn;
    }
    return column.field === field && !REPEATABLE_FIELDS.includes(field)
      ? { ...column, field: 'labeledNote' }
      : column;
  });
}

export function hasIdentifyingColumn(columns: MappedColumn[]) {
  return columns.some(column => IDENTIFYING_FIELDS.includes(column.field));
}

/** Lists the price columns, unless a column gives each row its currency. */
export function listColumnsWithCurrency(columns: MappedColumn[]) {
  return columns.some(column => column.field === 'currency')
    ? []
    : columns.filter(column => AMOUNT_FIELDS.includes(column.field));
}

export function findAmbiguity({
  field,
  ambiguousAmount,
  ambiguousDate,
}: MappedColumn): Ambiguity | null {
  if (ambiguousAmount !== null && AMOUNT_FIELDS.includes(field)) {
    return { option: 'decimalSeparator', text: ambiguousAmount };
  }
  if (ambiguousDate !== null && DATE_FIELDS.includes(field)) {
    return { option: 'dateOrder', text: ambiguousDate };
  }
  return null;
}

export function hasUnresolvedAmbiguity(column: MappedColumn) {
  const ambiguity = findAmbiguity(column);
  return ambiguity !== null && column[ambiguity.option] === undefined;
}

export function toColumnMapping({
  columnIndex,
  field,
  currency,
  decimalSeparator,
  dateOrder,
}: MappedColumn): ColumnMapping {
  return { columnIndex, field, currency, decimalSeparator, dateOrder };
}

/** 0 is A and 26 is AA, as in a spreadsheet program. */
export function formatColumnIndex(index: number) {
  return (
    LETTERS.charAt(Math.floor(index / LETTERS.length) - 1) +
    LETTERS.charAt(index % LETTERS.length)
  );
}

/** Reads "1.250" as "1.25" or "1250". The result has no digit grouping. */
export function interpretAmount(
  text: string,
  separator: DecimalSeparator,
  language: Language,
) {
  const amount = text
    .replace(separator === 'point' ? /[^\d.]/g : /[^\d,]/g, '')
    .replace(',', '.');
  return formatMoneyInput(String(Number(amount)), language);
}

/** Reads "03/02/2025" as "3 February" or "2 March". */
export function interpretDate(
  text: string,
  order: DateOrder,
  language: Language,
) {
  const [first = 1, second = 1] = text.match(/\d+/g)?.map(Number) ?? [];
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  return new Intl.DateTimeFormat(LOCALES[language], {
    day: 'numeric',
    month: 'long',
  }).format(new Date(2000, month - 1, day));
}
