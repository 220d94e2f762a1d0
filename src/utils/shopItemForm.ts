import { z } from 'zod';
import {
  type Language,
  type ShopCategory,
  type ShopItem,
  zCondition,
  zCreateShopItemRequest,
  zShopCategory,
} from '../types/api';
import { countryValueSchema } from '../types/draft';
import { displayPhotoSchema } from '../types/piece';
import { toCountryFields, toCountryValue } from './countryValue';
import {
  createOptionalText,
  createParsedText,
  describeIssue,
  moneyField,
  wholeNumberField,
  yearField,
} from './formFields';
import { formatMoneyInput } from './money';
import { formatMeasurement } from './shopItemLabels';

const rules = zCreateShopItemRequest.shape;
const MAX_MINTAGE = 999_999_999_999;

/** The form values of the fields that only some categories have, when empty. */
const BLANK_DETAILS = {
  denomination: '',
  country: { name: '', code: null },
  year: '',
  condition: null,
  catalogReference: '',
  mintMark: '',
  composition: '',
  weightGrams: '',
  diameterMillimeters: '',
  mintage: '',
};

export type DetailName = keyof typeof BLANK_DETAILS;

const CATEGORIES_BY_DETAIL: Record<DetailName, ShopCategory[]> = {
  denomination: ['coin', 'banknote'],
  country: ['coin', 'banknote', 'publication'],
  year: ['coin', 'banknote', 'publication'],
  condition: ['coin', 'banknote'],
  catalogReference: ['coin', 'banknote', 'material', 'publication'],
  mintMark: ['coin'],
  composition: ['coin', 'banknote', 'material'],
  weightGrams: ['coin'],
  diameterMillimeters: ['coin'],
  mintage: ['coin', 'banknote'],
};

export function hasDetail(category: ShopCategory, name: DetailName) {
  return CATEGORIES_BY_DETAIL[name].includes(category);
}

function requireValue<Value>(field: z.ZodType<Value | null, string>) {
  return field.transform((value, context) => {
    if (value === null) {
      context.issues.push({
        code: 'custom',
        input: value,
        ...describeIssue('required'),
      });
      return z.NEVER;
    }
    return value;
  });
}

function createMeasurementField(rule: z.ZodType) {
  return createParsedText(text => {
    const value = text.replace(',', '.');
    return rule.safeParse(value).success && Number(value) > 0 ? value : null;
  }, 'measurement');
}

const fieldsSchema = z.object({
  category: zShopCategory,
  title: z.string().trim().pipe(rules.title),
  description: z.string().trim().pipe(rules.description),
  price: requireValue(moneyField),
  currency: rules.currency,
  stock: requireValue(wholeNumberField).pipe(rules.stock),
  denomination: createOptionalText(rules.denomination),
  country: countryValueSchema,
  year: yearField,
  condition: zCondition.nullable(),
  catalogReference: createOptionalText(rules.catalogReference),
  mintMark: createOptionalText(rules.mintMark),
  composition: createOptionalText(rules.composition),
  weightGrams: createMeasurementField(rules.weightGrams),
  diameterMillimeters: createMeasurementField(rules.diameterMillimeters),
  mintage: wholeNumberField
    .pipe(z.number().max(MAX_MINTAGE).nullable())
    .transform(mintage => mintage?.toString() ?? null),
  photos: z.array(displayPhotoSchema),
});

export type ShopItemFormValues = z.input<typeof fieldsSchema>;

/** A hidden field keeps its text in the form, but is not validated or saved. */
function clearHiddenDetails(values: ShopItemFormValues): ShopItemFormValues {
  const hiddenEntries = Object.entries(BLANK_DETAILS).filter(
    ([name]) => !hasDetail(values.category, name as DetailName),
  );
  return { ...values, ...Object.fromEntries(hiddenEntries) };
}

export const shopItemFormSchema = z
  .transform(clearHiddenDetails)
  .pipe(fieldsSchema)
  .transform(({ country, ...fields }) => ({
    ...fields,
    ...toCountryFields(country),
  }));

export type ShopItemFormOutput = z.output<typeof shopItemFormSchema>;

export function createBlankItemValues(currency: string): ShopItemFormValues {
  return {
    ...BLANK_DETAILS,
    category: 'coin',
    title: '',
    description: '',
    price: '',
    currency,
    stock: '1',
    photos: [],
  };
}

export function toItemFormValues(
  item: ShopItem,
  language: Language,
): ShopItemFormValues {
  return {
    category: item.category,
    title: item.title,
    description: item.description,
    price: formatMoneyInput(item.price, language),
    currency: item.currency,
    stock: String(item.stock),
    denomination: item.denomination ?? '',
    country: toCountryValue(item, language),
    year: String(item.year ?? ''),
    condition: item.condition,
    catalogReference: item.catalogReference ?? '',
    mintMark: item.mintMark ?? '',
    composition: item.composition ?? '',
    weightGrams: formatMeasurement(item.weightGrams, language),
    diameterMillimeters: formatMeasurement(item.diameterMillimeters, language),
    mintage: item.mintage ?? '',
    photos: item.photos,
  };
}
