import { ConnectionError } from '../../services/api/errors';
import { loadRemainingPieces } from '../persistence/loadCollection';
import {
  connectivityChanged,
  syncEnded,
  syncStarted,
} from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';
import { resolveDeletion } from './resolveDeletion';
import { syncProfile } from './syncProfile';

/**
 * One run of the sync; it throws when work remains. The pull comes first, so
 * that deletions and a restored server are known before an edit is sent.
 */
export function syncOnce(): AppThunk {
  return async dispatch => {
    dispatch(syncStarted());
    try {
      await dispatch(loadRemainingPieces());
      await dispatch(resolveDeletion());
      await dispatch(pullChanges());
      dispatch(connectivityChanged(true));
      const isQueueSent = await dispatch(pushQueue());
      await dispatch(syncProfile());
      if (!isQueueSent) {
        throw new Error('pushQueue left entries in the queue');
      }
      dispatch(syncEnded({ hasFailed: false }));
    } catch (error) {
      dispatch(connectivityChanged(!(error instanceof ConnectionError)));
      dispatch(syncEnded({ hasFailed: true }));
      throw error;
    }
  };
}
