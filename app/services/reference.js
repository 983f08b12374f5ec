import { defaultReference } from '../../domain/reference/index.js';
import { referenceSchema } from '../../domain/reference/schema.js';
import { createObservable } from '../utils/observable';

const KEY = 'reference';

/** The rule tables: the bundled ones until the backend has given its own. */
export async function createReference({ storage, backend }) {
  const cached = await storage.read(KEY);
  // An app update that brings other tables outranks whatever the previous release had downloaded.
  const isCacheUsable = cached?.bundledVersion === defaultReference.version;
  const { get, set, subscribe } = createObservable(isCacheUsable ? cached.tables : defaultReference);

  async function refreshTo(version) {
    if (version === get().version) return;
    try {
      const tables = await backend.get('/reference');
      await referenceSchema.validate(tables, { strict: true });
      set(tables);
      await storage.write(KEY, { bundledVersion: defaultReference.version, tables });
    } catch {
      // The tables in hand stay in use, and the next sync asks again.
    }
  }

  return { get, subscribe, refreshTo };
}
