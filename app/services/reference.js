import { readEdition } from '../../domain/reference/editions.js';
import { defaultReference } from '../../domain/reference/index.js';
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
      const received = await backend.get('/reference');
      // A hotspot's sign-in page answers every request.
      if (!Array.isArray(received.rules)) return;
      const tables = readEdition(received, get());
      set(tables);
      await storage.write(KEY, { bundledVersion: defaultReference.version, tables });
    } catch {
      // The tables in hand stay in use, and the next sync asks again.
    }
  }

  return { get, subscribe, refreshTo };
}
