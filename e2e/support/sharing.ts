import type { Account } from './Account';

/** Issues a code for `owner`, which each of `viewers` redeems. */
export async function shareCollection(owner: Account, viewers: Account[] = []) {
  const { code } = await owner.fetchJson('POST', '/share/code');
  for (const viewer of viewers) {
    await viewer.fetchJson('POST', '/share/redeem', { code });
  }
  return code as string;
}
