// The browser's SQLite worker does not recover from a failed open, so only a reload helps.
export const restartApp = () => window.location.reload();
