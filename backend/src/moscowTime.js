const MOSCOW = { timeZone: 'Europe/Moscow' };

/** The server's calendar day, as YYYY-MM-DD. */
export const moscowDay = (time) => new Date(time).toLocaleDateString('sv-SE', MOSCOW);

export const moscowMinute = (time) =>
  new Date(time).toLocaleString('ru-RU', { ...MOSCOW, dateStyle: 'short', timeStyle: 'short' });
