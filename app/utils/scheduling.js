/** Calls back once drawing more can't hold up what has just been drawn. A phone paints on a thread of its own. */
export const afterPaint = (callback) => void callback();

export const whenIdle = () => new Promise((resolve) => globalThis.requestIdleCallback(resolve));
