import type { Suggestion } from '../types/api';
import type { PieceFormValues } from '../types/draft';
import type { LocalPiece, PieceFields } from '../types/piece';

/** The stored suggestion's values for the fields that `piece` leaves empty. */
export function getSuggestedFields(piece: LocalPiece): Partial<PieceFields> {
  if (!piece.analysisSuggestion) {
    return {};
  }
  const { type, denomination, country, countryCode, year, condition } =
    piece.analysisSuggestion;
  return {
    ...(type && type !== piece.type && hasDefaultType(piece) && { type }),
    ...(denomination && !piece.denomination && { denomination }),
    ...(country && !piece.country && { country, countryCode }),
    ...(year !== null && piece.year === null && { year }),
    ...(condition && !piece.condition && { condition }),
  };
}

/** The values of `suggestion` for the form fields that are still empty. */
export function getSuggestedValues(
  values: PieceFormValues,
  suggestion: Suggestion,
): Partial<PieceFormValues> {
  const { type, denomination, country, countryCode, year, condition } =
    suggestion;
  return {
    ...(type && type !== values.type && hasDefaultType(values) && { type }),
    ...(denomination && !values.denomination && { denomination }),
    ...(country &&
      !values.country.name && {
        country: { name: country, code: countryCode },
      }),
    ...(year !== null && !values.year && { year: String(year) }),
    ...(condition && !values.condition && { condition }),
  };
}

/** The type is never empty; it counts as unset on a coin without a name. */
function hasDefaultType(
  piece: Pick<PieceFields, 'type' | 'denomination' | 'title'>,
) {
  return piece.type === 'coin' && !piece.denomination && !piece.title;
}

export type ReviewStatus = 'uploading' | 'reading' | 'suggested' | 'unread';

/** How far the background reading of `piece` is; null when nothing is open. */
export function getReviewStatus(piece: LocalPiece): ReviewStatus | null {
  if (piece.aiStatus === 'none' || piece.photos.length === 0) {
    return null;
  }
  if (piece.aiStatus === 'pending') {
    return piece.syncState ? 'uploading' : 'reading';
  }
  if (Object.keys(getSuggestedFields(piece)).length > 0) {
    return 'suggested';
  }
  const isDescribed = piece.denomination ?? piece.title ?? piece.country;
  return piece.aiStatus === 'failed' && !isDescribed ? 'unread' : null;
}
