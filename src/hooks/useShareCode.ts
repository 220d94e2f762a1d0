import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchShareCode,
  fetchViewers,
  issueShareCode,
  revokeShareCode,
  updateShareCode,
} from '../services/api/sharing';
import type { ShareCode } from '../types/api';
import { useCursorQuery } from './useCursorQuery';
import { useLiveQueryKey } from './useLiveQueryKey';
import { useServices } from './useServices';

const SHARE_CODE_QUERY_KEY = ['shareCode'];

const REVOKED_SHARE_CODE: ShareCode = {
  code: null,
  showSellingPrice: false,
  viewerCount: 0,
  createdAt: null,
};

export function useShareCode() {
  const { api } = useServices();
  useLiveQueryKey(SHARE_CODE_QUERY_KEY, 'share_code');
  return useQuery({
    queryKey: SHARE_CODE_QUERY_KEY,
    queryFn: () => fetchShareCode(api),
    // Another device may replace the code while no screen listens for events.
    gcTime: 0,
  });
}

/** The viewers of `code`. They are invalidated together with the share code. */
export function useViewers(code: string) {
  const { api } = useServices();
  return useCursorQuery(
    [...SHARE_CODE_QUERY_KEY, code, 'viewers'],
    cursor => fetchViewers(api, cursor),
    page => page.viewers,
  );
}

function useShareCodeMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ShareCode>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: shareCode => {
      queryClient.setQueryData(SHARE_CODE_QUERY_KEY, shareCode);
    },
    // Also after a failure: the server may have committed before it.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: SHARE_CODE_QUERY_KEY });
    },
  });
}

export function useIssueShareCode() {
  const { api } = useServices();
  return useShareCodeMutation(() => issueShareCode(api));
}

export function useRevokeShareCode() {
  const { api } = useServices();
  return useShareCodeMutation(async () => {
    await revokeShareCode(api);
    return REVOKED_SHARE_CODE;
  });
}

export function useUpdatePriceVisibility() {
  const { api } = useServices();
  return useShareCodeMutation((showSellingPrice: boolean) =>
    updateShareCode(api, { showSellingPrice }),
  );
}
