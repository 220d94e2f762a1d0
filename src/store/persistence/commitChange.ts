import {
  type CollectionChange,
  collectionChanged,
} from '../slices/collectionSlice';
import { requireUserId, selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import {
  checkpointRecord,
  pieceRecord,
  queueEntryRecord,
  rejectionRecord,
} from './records';
import { type RecordType, writeEntries } from './RecordType';

/**
 * Stores `change` and then shows it. Additions go first and the checkpoint
 * last, so a crash in between repeats idempotent work and loses none.
 */
export function commitChange(change: CollectionChange): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const userId = requireUserId(getState());
    const encodeEntries = <Value>(
      type: RecordType<Value>,
      values: Value[] = [],
    ) => values.map(value => type.encodeEntry(userId, value));
    const getKeys = <Value>(type: RecordType<Value>, values: Value[] = []) =>
      values.map(value => type.getKey(userId, value));

    await writeEntries(storage, [
      ...encodeEntries(pieceRecord, change.upsertedPieces),
      ...encodeEntries(queueEntryRecord, change.addedEntries),
      ...encodeEntries(rejectionRecord, change.addedRejections),
    ]);
    const removedKeys = [
      ...getKeys(pieceRecord, change.removedPieces),
      ...getKeys(queueEntryRecord, change.removedEntries),
      ...getKeys(rejectionRecord, change.removedRejections),
    ];
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    if (change.checkpoint !== undefined) {
      await checkpointRecord.writeRecord(storage, userId, change.checkpoint);
    }
    if (selectUserId(getState()) === userId) {
      dispatch(collectionChanged(change));
    }
  };
}
