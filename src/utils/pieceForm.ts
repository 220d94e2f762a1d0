import { z } from 'zod';
import { type Language, zCreatePieceRequest } from '../types/api';
import { type PieceFormValues, pieceFormValuesSchema } from '../types/draft';
import type { DisplayPhoto, PieceFields } from '../types/piece';
import { toCountryFields, toCountryValue } from './countryValue';
import { formatDateInput } from './dates';
import {
  createOptionalText,
  dateField,
  describeIssue,
  moneyField,
  wholeNumberField,
  yearField,
} from './formFields';
import { formatMoneyInput } from './money';

const rules = zCreatePieceRequest.shape;

export const pieceFormSchema = pieceFormValuesSchema
  .extend({
    denomination: createOptionalText(rules.denomination),
    year: yearField,
    pricePaid: moneyField,
    sellingPrice: moneyField,
    notes: createOptionalText(rules.notes),
    acquiredFrom: createOptionalText(rules.acquiredFrom),
    acquiredAt: dateField,
    storageLocation: createOptionalText(rules.storageLocation),
    title: createOptionalText(rules.title),
    catalogReference: createOptionalText(rules.catalogReference),
    yearLabel: createOptionalText(rules.yearLabel),
    gradeLabel: createOptionalText(rules.gradeLabel),
    mintMark: createOptionalText(rules.mintMark),
    composition: createOptionalText(rules.composition),
    serialNumber: createOptionalText(rules.serialNumber),
    quantity: wholeNumberField
      .transform(quantity => quantity ?? 1)
      .refine(
        quantity => rules.quantity.safeParse(quantity).success,
        describeIssue('quantity'),
      ),
  })
  .refine(
    values => values.denomination || values.title || values.photos.length > 0,
    { path: ['denomination'], ...describeIssue('pieceIdentity') },
  )
  .transform(({ country, photos, ...values }) => {
    const fields: PieceFields = { ...values, ...toCountryFields(country) };
    return { fields, photos };
  });

export type PieceFormOutput = z.output<typeof pieceFormSchema>;

export function toFormValues(
  fields: PieceFields,
  photos: DisplayPhoto[],
  language: Language,
): PieceFormValues {
  return {
    type: fields.type,
    denomination: fields.denomination ?? '',
    country: toCountryValue(fields, language),
    year: String(fields.year ?? ''),
    condition: fields.condition,
    pricePaid: formatMoneyInput(fields.pricePaid, language),
    sellingPrice: formatMoneyInput(fields.sellingPrice, language),
    currency: fields.currency,
    notes: fields.notes ?? '',
    acquiredFrom: fields.acquiredFrom ?? '',
    acquiredAt: formatDateInput(fields.acquiredAt),
    storageLocation: fields.storageLocation ?? '',
    title: fields.title ?? '',
    catalogReference: fields.catalogReference ?? '',
    yearLabel: fields.yearLabel ?? '',
    gradeLabel: fields.gradeLabel ?? '',
    mintMark: fields.mintMark ?? '',
    composition: fields.composition ?? '',
    serialNumber: fields.serialNumber ?? '',
    quantity: String(fields.quantity),
    aiStatus: fields.aiStatus,
    photos,
  };
}
