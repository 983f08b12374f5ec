// A stand-in for the paper reader. Until a test says otherwise, it finds no edge and knows no paper.
export const paperReader = {};

export const resetPaperReader = () =>
  Object.assign(paperReader, {
    isRunning: false,
    warmUp: () => (paperReader.isRunning = true),
    close: () => (paperReader.isRunning = false),
    flatten: jest.fn(async () => ({ page: null, corners: null, isBlurred: false })),
    read: jest.fn(async () => ({ type: null, side: null, fields: {} })),
    openPdf: jest.fn(),
  });

export const createPaperReader = () => paperReader;
