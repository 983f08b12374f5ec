import { createObservable } from '../utils/observable';

const KEY = 'serverConfig';

/** What the backend last said about itself. */
export async function createServerConfig({ storage, backend }) {
  const { get, set, subscribe } = createObservable({
    demo: false,
    providers: {},
    ...(await storage.read(KEY)),
  });

  async function refresh() {
    try {
      set({ ...get(), ...(await backend.get('/config')) });
      await storage.write(KEY, get());
    } catch {
      // Offline, the last answer stands.
    }
  }

  return { get, subscribe, refresh };
}
