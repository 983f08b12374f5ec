import { useEffect } from 'react';
import { discardExports } from '../services/backup/exportFolder';

/** An export in the cache is not encrypted, so it goes when an account is opened or closed. */
export function useExportCleanup() {
  useEffect(() => {
    discardExports();
    return discardExports;
  }, []);
}
