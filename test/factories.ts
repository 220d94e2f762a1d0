import { randomUUID } from 'node:crypto';
import { createBlankFields } from '../src/utils/pieceEdits';

let timeMs = Date.parse('2024-01-01T00:00:00Z');

/** Each call is a minute later, so the piece built last is the newest. */
function createTimestamp() {
  timeMs += 60_000;
  return new Date(timeMs).toISOString();
}

export function buildUser(fields = {}) {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.com`,
    displayName: 'Lucía',
    role: 'collector',
    language: 'en',
    watermarkText: '',
    defaultCurrency: 'EUR',
    createdAt: createTimestamp(),
    ...fields,
  };
}

export function buildFields(fields = {}) {
  return { ...createBlankFields('EUR'), denomination: '5 pesetas', ...fields };
}

export function buildPiece(fields = {}) {
  const createdAt = createTimestamp();
  return {
    ...buildFields(),
    id: randomUUID(),
    photos: [],
    analysisSuggestion: null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export function buildPhoto(fields = {}) {
  return {
    id: randomUUID(),
    storageKey: randomUUID(),
    width: 4000,
    height: 3000,
    position: 0,
    crop: null,
    ...fields,
  };
}

export function buildSuggestion(fields = {}) {
  return {
    type: 'banknote',
    denomination: '100 pesetas',
    country: 'Spain',
    countryCode: 'ES',
    year: 1965,
    condition: 'vf',
    ...fields,
  };
}
