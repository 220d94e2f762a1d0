import { useState } from 'react';

/** Returns the list props that show a spinner until `refreshData` resolves. */
export function usePullToRefresh(refreshData: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
