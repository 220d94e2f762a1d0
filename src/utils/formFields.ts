import type { TFunction } from 'i18next';
import { z } from 'zod';
import type validation from '../i18n/en/validation.json';
import { zSignUpRequest, zUpdateAccountRequest } from '../types/api';
import { parseDateInput } from './dates';
import { parseMoney } from './money';

type MessageKey = keyof typeof validation;

const MIN_YEAR = -500;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTE_COUNT = 71;

/** The options of a zod refinement that fails with validation.`messageKey`. */
export function describeIssue(messageKey: MessageKey) {
  return { params: { messageKey } };
}

export function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction) {
  if (issue.code === 'custom' && issue.params) {
    return t(`validation.${issue.params.messageKey as MessageKey}`, {
      year: new Date().getFullYear(),
    });
  }
  if (issue.code === 'too_big') {
    return t(
      issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge',
      { limit: issue.maximum },
    );
  }
  if (issue.code === 'too_small') {
    return t(
      issue.origin === 'string' ? 'validation.required' : 'validation.tooSmall',
      { limit: issue.minimum },
    );
  }
  return t('validation.invalid');
}

/** Trimmed text that follows the API's `rule`; blank text becomes null. */
export function createOptionalText(
  rule: z.ZodType<string | null | undefined, string | null | undefined>,
) {
  return z
    .string()
    .trim()
    .transform((text): string | null | undefined => text)
    .pipe(rule)
    .transform(text => text || null);
}

/** Text that `parse` converts; blank text becomes null. */
export function createParsedText<Value>(
  parse: (text: string) => Value | null,
  messageKey: MessageKey,
) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = text === '' ? null : parse(text);
      if (text !== '' && value === null) {
        context.issues.push({
          code: 'custom',
          input: text,
          ...describeIssue(messageKey),
        });
      }
      return value;
    });
}

function parseYear(text: string) {
  const year = Number(text);
  return /^-?\d+$/.test(text) &&
    year >= MIN_YEAR &&
    year <= new Date().getFullYear()
    ? year
    : null;
}

function parseWholeNumber(text: string) {
  return /^(\d+|\d{1,3}([.,\s]\d{3})+)$/.test(text)
    ? Number(text.replace(/\D/g, ''))
    : null;
}

export const moneyField = createParsedText(parseMoney, 'money');
export const dateField = createParsedText(parseDateInput, 'date');
export const wholeNumberField = createParsedText(
  parseWholeNumber,
  'wholeNumber',
);

/** A lone minus sign is an empty year with the era set to BC. */
export const yearField = z
  .string()
  .transform(text => (text === '-' ? '' : text))
  .pipe(createParsedText(parseYear, 'year'));

export const emailField = z
  .string()
  .trim()
  .refine(
    text => /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/.test(text),
    describeIssue('email'),
  );

export const newPasswordField = z
  .string()
  .refine(
    text => Array.from(text).length >= MIN_PASSWORD_LENGTH,
    describeIssue('passwordTooShort'),
  )
  .refine(
    text => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTE_COUNT,
    describeIssue('passwordTooLong'),
  );

export const displayNameField = z
  .string()
  .trim()
  .min(1)
  .pipe(zSignUpRequest.shape.displayName);

export const watermarkTextField = createOptionalText(
  zUpdateAccountRequest.shape.watermarkText,
).transform(text => text ?? '');
