import { conflictsOf, restoreEdits, settleEdit } from '../../../domain/sync/conflicts.js';
import { LOST_VERSION } from '../../../domain/sync/lostVersions.js';
import { useAccount } from '../useAccount';
import { useLocalValue } from '../records/useLocalValue';
import { useObserved } from '../useObserved';
import { useRecords } from '../records/useRecords';

/** The account's conflicts, or those of the record `{kind, id}`: the `open` ones and the `settled`. */
export function useConflicts(only) {
  const records = useAccount()?.records;
  const versions = useRecords(LOST_VERSION).filter(
    ({ recordKind, recordId }) => !only || (recordKind === only.kind && recordId === only.id),
  );
  // They are compared with records of any kind, so those are followed too.
  useObserved(records, () =>
    JSON.stringify(versions.map(({ recordKind, recordId }) => records.get(recordKind, recordId))),
  );
  // Where release 0.2.0 noted what was settled.
  const [seenIds = []] = useLocalValue('seenLostVersions');

  const all = versions.length > 0 ? conflictsOf(versions, records.get, records.now()) : [];
  const isSettled = ({ id, settledAt }) => Boolean(settledAt) || seenIds.includes(id);
  return {
    // One about something in the trash waits until that is restored.
    open: all.filter((conflict) => !isSettled(conflict) && !conflict.record?.trashedAt),
    settled: all.filter(isSettled),
    restore: (conflict) => records.saveAll(restoreEdits(conflict, records.now())),
    settle: (conflicts) => records.saveAll(conflicts.map((conflict) => settleEdit(conflict, records.now()))),
  };
}
