import type { DisplayPhoto, LocalPiece } from '../../types/piece';
import { createBlankFields } from '../../utils/pieceEdits';
import { getSuggestedFields } from '../../utils/suggestions';
import type { AppThunk } from '../types';
import { addPiece, patchPiece } from './pieces';

/** Makes a piece of each photo; the server reads it when the photo arrives. */
export function addPiecesFromPhotos(
  photos: DisplayPhoto[],
  currency: string,
): AppThunk {
  return async dispatch => {
    for (const photo of photos) {
      await dispatch(
        addPiece({ ...createBlankFields(currency), aiStatus: 'pending' }, [
          photo,
        ]),
      );
    }
  };
}

export function acceptSuggestions(pieces: LocalPiece[]): AppThunk {
  return async dispatch => {
    for (const piece of pieces) {
      await dispatch(
        patchPiece(piece.id, {
          ...getSuggestedFields(piece),
          analysisSuggestion: null,
        }),
      );
    }
  };
}

export function dismissSuggestion(piece: LocalPiece) {
  return patchPiece(piece.id, { aiStatus: 'none', analysisSuggestion: null });
}
