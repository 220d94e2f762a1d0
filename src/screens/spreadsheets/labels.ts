import type { TFunction } from 'i18next';
import type { ImportField } from '../../types/api';
import { formatColumnIndex } from '../../utils/columnMapping';

/** In the order in which the field picker lists them. */
export const FIELD_LABEL_KEYS = {
  labeledNote: 'spreadsheets.fields.labeledNote',
  ignore: 'spreadsheets.fields.ignore',
  denomination: 'piece.fields.denomination',
  unit: 'spreadsheets.fields.unit',
  title: 'piece.fields.title',
  country: 'piece.fields.country',
  year: 'piece.fields.year',
  condition: 'piece.fields.condition',
  type: 'piece.fields.type',
  quantity: 'piece.fields.quantity',
  pricePaid: 'piece.fields.pricePaid',
  unitPricePaid: 'spreadsheets.fields.unitPricePaid',
  sellingPrice: 'piece.fields.sellingPrice',
  currency: 'piece.fields.currency',
  acquiredFrom: 'piece.fields.acquiredFrom',
  acquiredAt: 'piece.fields.acquiredAt',
  storageLocation: 'piece.fields.storageLocation',
  notes: 'piece.fields.notes',
  catalogReference: 'piece.fields.catalogReference',
  mintMark: 'piece.fields.mintMark',
  composition: 'piece.fields.composition',
  serialNumber: 'piece.fields.serialNumber',
  gradeLabel: 'piece.fields.gradeLabel',
  yearLabel: 'piece.fields.yearLabel',
  starYear: 'spreadsheets.fields.starYear',
  firstIssueYear: 'spreadsheets.fields.firstIssueYear',
  lastIssueYear: 'spreadsheets.fields.lastIssueYear',
  status: 'spreadsheets.fields.status',
  countryCode: 'spreadsheets.fields.countryCode',
  createdAt: 'spreadsheets.fields.createdAt',
  exportedId: 'spreadsheets.fields.exportedId',
} as const satisfies Record<ImportField, string>;

export function getColumnName(
  { header, columnIndex }: { header: string; columnIndex: number },
  t: TFunction,
) {
  return (
    header ||
    t('spreadsheets.unnamedColumn', { letter: formatColumnIndex(columnIndex) })
  );
}
