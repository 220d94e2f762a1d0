import { createContext, useContext } from 'react';
import type { PhotoStore } from '../services/PhotoStore';
import type { User } from '../types/api';

interface ActiveSession {
  user: User;
  photoStore: PhotoStore;
  /** Resolves when a sync run has ended, however it ended. */
  syncNow: () => Promise<void>;
}

export const SessionContext = createContext<ActiveSession | null>(null);

/** For the screens that exist only while a user is signed in. */
export function useSession() {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}
