export const restartApp = (start) => start();
