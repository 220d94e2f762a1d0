import { ErrorState } from '../../components/EmptyState/ErrorState';
import { OfflineState } from '../../components/EmptyState/OfflineState';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { ConnectionError } from '../../services/api/errors';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** "You're offline", or else what went wrong, for data that needs the server. */
export function RequestErrorState({ error, onRetry }: Props) {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { syncNow } = useSession();

  function retryConnection() {
    syncNow();
    onRetry();
  }

  return !isOnline || error instanceof ConnectionError ? (
    <OfflineState onRetry={retryConnection} />
  ) : (
    <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
  );
}
