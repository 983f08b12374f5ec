import { useEffect } from 'react';
import { isActiveShare } from '../../../domain/shares/index.js';
import { createShare, revokeShare } from '../../services/sharing/shares';
import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';
import { useServerTime } from '../server/useServerTime';

export function useShares() {
  const account = useAccount();
  const shares = useRecords('share');
  const time = useServerTime();
  // View counts arrive by sync.
  useEffect(() => void account?.sync.syncNow(), [account]);
  return {
    active: shares
      .filter((share) => isActiveShare(share, time))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    create: (request) => createShare(account, request),
    revoke: (id) => revokeShare(account, id),
  };
}
