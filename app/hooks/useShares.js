import { useEffect } from 'react';
import { isActiveShare } from '../../domain/shares/index.js';
import { LINK_IS_COPIED, passLink } from '../services/sharing/passLink';
import { createShare, revokeShare } from '../services/sharing/shares';
import { useAccount } from './useAccount';
import { useRecords } from './useRecords';

export function useShares() {
  const account = useAccount();
  const shares = useRecords('share');
  // View counts arrive by sync.
  useEffect(() => void account?.sync.syncNow(), [account]);
  return {
    active: shares
      .filter((share) => isActiveShare(share, Date.now()))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    create: (request) => createShare(account, request),
    revoke: (id) => revokeShare(account, id),
    passLink,
    isLinkCopied: LINK_IS_COPIED,
  };
}
