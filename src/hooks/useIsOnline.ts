import { useAppSelector } from '../store/hooks';

export function useIsOnline() {
  return useAppSelector(state => state.sync.isOnline);
}
