import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ServerEventType } from '../services/api/EventSocket';
import { createScheduler } from '../utils/createScheduler';
import { useServices } from './useServices';

/**
 * Refetches the queries under `queryKey`, a stable reference, on a live event
 * of `eventType` and on a reconnection. The events that arrive during a refetch
 * or within `cooldownMs` after it cause one more.
 */
export function useLiveQueryKey(
  queryKey: QueryKey,
  eventType: ServerEventType,
  cooldownMs = 0,
) {
  const { eventSocket } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const scheduler = createScheduler(async () => {
      // Invalidation alone keeps a first fetch that predates the event.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
      await new Promise<void>(resolve => setTimeout(resolve, cooldownMs));
    });
    const unsubscribe = eventSocket.subscribe(receivedType => {
      if (receivedType === eventType || receivedType === 'ready') {
        scheduler.requestRun();
      }
    });
    return () => {
      unsubscribe();
      scheduler.stopRuns();
    };
  }, [cooldownMs, eventSocket, eventType, queryClient, queryKey]);
}
