import { useAccount } from './useAccount';

/** Posts a request that makes the server write a record, and fetches that record whatever the reply. */
export function useServerAction() {
  const account = useAccount();
  return async (path, body = {}) => {
    try {
      return await account.client.post(path, body);
    } finally {
      await account.sync.syncNow();
    }
  };
}
