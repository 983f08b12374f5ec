const nextTask = (callback) => setTimeout(callback);

// A hidden tab paints nothing.
export const afterPaint = (callback) =>
  void (document.hidden ? nextTask(callback) : requestAnimationFrame(() => nextTask(callback)));

// Safari has no requestIdleCallback. Taps and painting go before a timer too.
export const whenIdle = () => new Promise(nextTask);
