import { SHEETS } from '../../services/intake/storageKeys';
import { useLocalValue } from '../records/useLocalValue';

/** How many sheets wait in "Add papers". Start-up uses this, so it leaves the intake's own code unloaded. */
export function useUnconfirmedCount() {
  const [sheets = []] = useLocalValue(SHEETS);
  return sheets.filter(({ target }) => !target).length;
}
