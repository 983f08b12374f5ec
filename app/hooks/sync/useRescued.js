import { useLocalValue } from '../records/useLocalValue';
import { useTrash } from '../documents/useTrash';

const keyOf = ({ record }) => `${record.id} ${record.trashedAt}`;

/** Whether work that met another phone's deletion has come to the trash since the worker last looked there. */
export function useRescued() {
  const rescued = useTrash()
    .items.filter(({ record }) => record.wasRescued)
    .map(keyOf);
  const [seen = [], setSeen] = useLocalValue('seenRescued');
  return {
    hasUnseen: rescued.some((key) => !seen.includes(key)),
    // If the disk is full, the worker is merely told again.
    markSeen: () => setSeen(rescued).catch(() => {}),
  };
}
