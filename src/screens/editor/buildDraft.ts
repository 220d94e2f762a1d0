import { selectPiece } from '../../store/selectors';
import type { RootState } from '../../store/types';
import type { User } from '../../types/api';
import type { PieceDraft } from '../../types/draft';
import type { PieceEditorParams } from '../../types/navigation';
import type { PieceFields } from '../../types/piece';
import { createBlankFields } from '../../utils/pieceEdits';
import { toFormValues } from '../../utils/pieceForm';

function buildNewDraft(
  user: User,
  fields: Partial<PieceFields> = {},
): PieceDraft {
  const initialFields: PieceFields = {
    ...createBlankFields(user.defaultCurrency),
    ...fields,
    aiStatus: 'none',
  };
  return {
    original: null,
    values: toFormValues(initialFields, [], user.language),
  };
}

/** The next piece of a lot keeps where it came from and where it is stored. */
export function buildNextDraft(
  user: User,
  { currency, acquiredFrom, acquiredAt, storageLocation }: PieceFields,
) {
  return buildNewDraft(user, {
    currency,
    acquiredFrom,
    acquiredAt,
    storageLocation,
  });
}

/** The editor's first content. A source that is gone gives a blank draft. */
export function buildInitialDraft(
  state: RootState,
  user: User,
  params: PieceEditorParams,
): PieceDraft {
  switch (params.mode) {
    case 'create':
      return buildNewDraft(user);
    case 'resumeDraft':
      return state.collection.restoredDraft ?? buildNewDraft(user);
    case 'duplicate':
      return buildNewDraft(user, {
        ...selectPiece(state, params.pieceId),
        serialNumber: null,
      });
    case 'edit': {
      const original = selectPiece(state, params.pieceId);
      return original
        ? {
            original,
            values: toFormValues(original, original.photos, user.language),
          }
        : buildNewDraft(user);
    }
    case 'keepRejection': {
      const rejection = state.collection.rejections.find(
        ({ id }) => id === params.rejectionId,
      );
      const { values } = buildNewDraft(user, rejection?.piece);
      return {
        original: null,
        rejectionId: rejection?.id,
        values: { ...values, photos: rejection?.unsentPhotos ?? [] },
      };
    }
  }
}
