import { assertFileIsUsable } from '../db/database.js';
import { storageFaultOf } from '../db/faults.js';

const PROBE_EVERY_MS = 1000;
// A small probe can pass where a request failed, on a nearly full disk or beside a damaged page.
const LASTING_FAULTS = ['storageFull', 'storageDamaged'];
const LASTS_MS = 30_000;

/** Whether the database can be read and written. */
export function createReadiness({ db, now }) {
  let seen = { until: 0 };
  let probed = { until: 0 };

  async function probe() {
    await assertFileIsUsable(db);
    const dueAt = new Date(now()).toISOString();
    await db
      .insertInto('jobs')
      .values({ name: 'readiness', dueAt })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }))
      .execute();
    return null;
  }

  return {
    noteFault(fault) {
      if (LASTING_FAULTS.includes(fault)) seen = { fault, until: now() + LASTS_MS };
    },

    /** Null when all is well. */
    async currentFault() {
      if (now() < seen.until) return seen.fault;
      if (now() >= probed.until) {
        const fault = probe().catch((error) => storageFaultOf(error) ?? 'storageUnavailable');
        probed = { fault, until: now() + PROBE_EVERY_MS };
      }
      return probed.fault;
    },
  };
}
