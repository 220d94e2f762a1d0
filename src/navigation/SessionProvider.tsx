import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../hooks/useServices';
import { SessionContext } from '../hooks/useSession';
import { PhotoStore } from '../services/PhotoStore';
import { useAppStore } from '../store/hooks';
import { startSync } from '../store/sync/startSync';
import type { User } from '../types/api';

function createQueryClient() {
  // A request is always tried: its result, not a flag, says we are offline.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface Props {
  user: User;
  children: ReactNode;
}

/** Owns what lives as long as one sign-in: the sync and the query cache. */
export function SessionProvider({ user, children }: Props) {
  const services = useServices();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const [queryClient] = useState(createQueryClient);
  const [photoStore] = useState(() => new PhotoStore(services, user.id));
  const syncRef = useRef<ReturnType<typeof startSync>>(null);

  useEffect(() => {
    const sync = startSync(store, services);
    syncRef.current = sync;
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        sync.resumeSync();
      }
    });
    return () => {
      subscription.remove();
      sync.stopSync();
    };
  }, [services, store]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  const session = useMemo(
    () => ({
      user,
      photoStore,
      syncNow: async () => syncRef.current?.syncNow(),
    }),
    [photoStore, user],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
