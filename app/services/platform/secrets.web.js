// A browser has no keychain, so the origin's own storage stands in for it.
export const secrets = {
  getItem: async (key) => window.localStorage.getItem(key),
  setItem: async (key, text) => window.localStorage.setItem(key, text),
  removeItem: async (key) => window.localStorage.removeItem(key),
  listNames: () => Object.keys(window.localStorage),
};
