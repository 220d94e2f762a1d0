import type { LocalPiece } from '../../types/piece';
import type { QueueEntry, Rejection } from '../../types/sync';
import { DEFAULT_CURRENCY } from '../../utils/currencies';
import {
  applyQueueEntry,
  buildLocalPiece,
  createBlankFields,
  listQueuedPhotos,
} from '../../utils/pieceEdits';
import { commitChange } from '../persistence/commitChange';
import { selectServerPiece } from '../selectors';
import { selectUser } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

function hasContent({ edit }: QueueEntry) {
  return edit.kind !== 'delete' && edit.kind !== 'removePhoto';
}

/**
 * Takes `entries`, all of one piece, out of the queue. Their content becomes a
 * rejection, which the user saves as a new piece or discards.
 */
export function rejectEntries(
  entries: QueueEntry[],
  reason: Rejection['reason'],
): AppThunk {
  return (dispatch, getState) => {
    const contentEntries = entries.filter(hasContent);
    const [firstEntry] = contentEntries;
    const isDeletedLocally = entries.some(({ edit }) => edit.kind === 'delete');
    if (!firstEntry || isDeletedLocally) {
      return dispatch(commitChange({ removedEntries: entries }));
    }

    const { id, pieceId, updatedAt, edit: firstEdit } = firstEntry;
    const currency =
      selectUser(getState())?.defaultCurrency ?? DEFAULT_CURRENCY;
    const initialFields =
      firstEdit.kind === 'create'
        ? firstEdit.fields
        : createBlankFields(currency);
    const piece = contentEntries.reduce<LocalPiece>(
      (version, entry) => applyQueueEntry(version, entry) ?? version,
      selectServerPiece(getState(), pieceId) ??
        buildLocalPiece(pieceId, initialFields, updatedAt),
    );
    const unsentPhotos = listQueuedPhotos(entries);
    return dispatch(
      commitChange({
        addedRejections: [{ id, reason, piece, unsentPhotos }],
        removedEntries: entries,
      }),
    );
  };
}
