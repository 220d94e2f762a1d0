import type { Suggestion } from '../types/api';
import type { PieceFormValues } from '../types/draft';
import type { LocalPiece, PieceFields } from '../types/piece';
import { toCountryFields } from './countryValue';
import { hasDefaultType } from './pieceLabels';

/** A piece's fields or a form's, in which an empty field is null or ''. */
type CurrentFields = Pick<
  PieceFields,
  'type' | 'denomination' | 'title' | 'country' | 'condition'
> & { year: number | string | null };

/** The values of `suggestion` for the fields that `current` leaves empty. */
function pickForEmptyFields(current: CurrentFields, suggestion: Suggestion) {
  const { type, denomination, country, countryCode, year, condition } =
    suggestion;
  const hasYear = current.year !== null && current.year !== '';
  return {
    ...(type && type !== current.type && hasDefaultType(current) && { type }),
    ...(denomination && !current.denomination && { denomination }),
    ...(country && !current.country && { country, countryCode }),
    ...(year !== null && !hasYear && { year }),
    ...(condition && !current.condition && { condition }),
  };
}

/** What the stored suggestion of `piece` adds to it. */
export function getSuggestedFields(piece: LocalPiece): Partial<PieceFields> {
  return piece.analysisSuggestion
    ? pickForEmptyFields(piece, piece.analysisSuggestion)
    : {};
}

/** What `suggestion` adds to the form `values`. */
export function getSuggestedValues(
  values: PieceFormValues,
  suggestion: Suggestion,
): Partial<PieceFormValues> {
  const {
    country,
    countryCode = null,
    year,
    ...otherValues
  } = pickForEmptyFields(
    { ...values, ...toCountryFields(values.country) },
    suggestion,
  );
  return {
    ...otherValues,
    ...(country && { country: { name: country, code: countryCode } }),
    ...(year !== undefined && { year: String(year) }),
  };
}

type ReviewStatus = 'uploading' | 'reading' | 'suggested' | 'unread';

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
