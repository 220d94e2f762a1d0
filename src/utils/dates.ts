import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Language } from '../types/api';
import { LOCALES } from './locale';

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const CALENDAR_DATE = { ...DATE, timeZone: 'UTC' };
const MONTH = { month: 'short', year: 'numeric', timeZone: 'UTC' } as const;
const DATE_TIME = { ...DATE, hour: '2-digit', minute: '2-digit' } as const;

const getDateFormat = weakMapMemoize(
  (language: Language, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(LOCALES[language], options),
);

/** Formats an RFC 3339 timestamp as a local date, or a YYYY-MM-DD date as is. */
export function formatDate(value: string, language: Language) {
  const options = value.includes('T') ? DATE : CALENDAR_DATE;
  return getDateFormat(language, options).format(new Date(value));
}

export function formatMonth(month: Date, language: Language) {
  return getDateFormat(language, MONTH).format(month);
}

export function formatDateTime(timestamp: string, language: Language) {
  return getDateFormat(language, DATE_TIME).format(new Date(timestamp));
}

/** Converts day/month/year or YYYY-MM-DD to YYYY-MM-DD; null when invalid. */
export function parseDateInput(text: string): string | null {
  const isoDate = text
    .trim()
    .replace(
      /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/,
      (_, day: string, month: string, year: string) =>
        `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    );
  return (
    z.iso
      .date()
      .regex(/^(19|20)/)
      .safeParse(isoDate).data ?? null
  );
}

/** Converts YYYY-MM-DD to the DD/MM/YYYY of a text field. */
export function formatDateInput(isoDate: string | null) {
  return (isoDate ?? '').split('-').reverse().join('/');
}
