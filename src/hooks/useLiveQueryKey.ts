import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ServerEventType } from '../services/api/EventSocket';
import { useServices } from './useServices';

/**
 * Invalidates the queries under `queryKey`, a stable reference, on each live
 * event of `eventType` and on each reconnection.
 */
export function useLiveQueryKey(
  queryKey: QueryKey,
  eventType: ServerEventType,
) {
  const { eventSocket } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      eventSocket.subscribe(async receivedType => {
        if (receivedType === eventType || receivedType === 'ready') {
          // Invalidation alone keeps a first fetch that predates the event.
          await queryClient.cancelQueries({ queryKey });
          queryClient.invalidateQueries({ queryKey });
        }
      }),
    [eventSocket, eventType, queryClient, queryKey],
  );
}
