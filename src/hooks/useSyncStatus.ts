import { useAppSelector } from '../store/hooks';

/** The most urgent of the sync statuses that apply. */
export function useSyncStatus() {
  return useAppSelector(({ collection, sync }) => {
    if (collection.rejections.length > 0) {
      return 'attention';
    }
    if (!sync.isOnline) {
      return 'offline';
    }
    if (sync.hasFailed) {
      return 'retrying';
    }
    return collection.queue.length > 0 || !collection.checkpoint
      ? 'syncing'
      : 'synced';
  });
}
