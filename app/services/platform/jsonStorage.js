/** JSON values over a text store (async-storage or the keychain). What can't be read counts as absent. */
export function createJsonStorage(store) {
  return {
    async read(key) {
      try {
        return JSON.parse(await store.getItem(key));
      } catch {
        return null;
      }
    },
    write: (key, value) => store.setItem(key, JSON.stringify(value)),
    remove: (key) => store.removeItem(key),
  };
}
