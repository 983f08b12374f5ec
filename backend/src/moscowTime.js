const MOSCOW = { timeZone: 'Europe/Moscow' };

export const moscowMinute = (time) =>
  new Date(time).toLocaleString('ru-RU', { ...MOSCOW, dateStyle: 'short', timeStyle: 'short' });
