// Stand-ins for expo-print, expo-sharing and the file calls between them. `sharedPdfs` is what left the app.
const files = new Map();

export const sharedPdfs = [];
export const incomingShare = [];
export const cachedFiles = () => [...files.keys()];

export function resetPrinting() {
  files.clear();
  sharedPdfs.length = 0;
}

export const print = {
  printAsync: jest.fn(async () => {}),
  printToFileAsync: jest.fn(async (options) => {
    const uri = `file:///cache/Print/${files.size}.pdf`;
    files.set(uri, options);
    return { uri };
  }),
};

export const sharing = {
  getSharedPayloads: () => [...incomingShare],
  getResolvedSharedPayloadsAsync: async () => [...incomingShare],
  clearSharedPayloads: () => void incomingShare.splice(0),
  shareAsync: jest.fn(async (uri) => void sharedPdfs.push({ uri, ...files.get(uri) })),
};

export const legacyFiles = {
  cacheDirectory: 'file:///cache/',
  async moveAsync({ from, to }) {
    files.set(to, files.get(from));
    files.delete(from);
  },
  async deleteAsync(start) {
    cachedFiles().forEach((uri) => uri.startsWith(start) && files.delete(uri));
  },
};
