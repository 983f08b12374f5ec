import { askServer } from '../../services/askServer';
import { useAccount } from '../useAccount';

/** `post(path, body)` for requests that the server answers with a record of this `kind`, which then shows. */
export function useServerAction(kind) {
  const account = useAccount();
  return (path, body) => askServer(account, { kind, path, body });
}
