import type { PieceFormValues } from '../types/draft';
import type { DisplayPiece } from '../types/piece';
import { toCountryFields } from './countryValue';
import { getCountryKey } from './pieceLabels';
import { normalizeText, splitWords } from './text';

function hasYear(piece: DisplayPiece, year: string) {
  return (
    piece.year === Number(year) ||
    (piece.yearLabel !== null && splitWords(piece.yearLabel).includes(year))
  );
}

/** The pieces with the form's country, denomination and year. */
export function findDuplicates(
  pieces: DisplayPiece[],
  {
    country,
    denomination,
    year,
  }: Pick<PieceFormValues, 'country' | 'denomination' | 'year'>,
) {
  if (!country.name || !denomination.trim() || !year) {
    return [];
  }
  const countryKey = getCountryKey(toCountryFields(country));
  const normalizedDenomination = normalizeText(denomination);
  return pieces.filter(
    piece =>
      getCountryKey(piece) === countryKey &&
      hasYear(piece, year) &&
      normalizeText(piece.denomination ?? '') === normalizedDenomination,
  );
}
