import { dayAt } from '../../domain/calendar/index.js';

const moneyFormats = [];

/** Month names come from our own texts: a moment locale is global, and its Hindi rewrites digits. */
export function formatDay(isoDay, t) {
  const [year, month, day] = isoDay.slice(0, 10).split('-').map(Number);
  return t('common.date', { day, month: t(`common.months.${month}`), year });
}

/** An instant as the phone's own day and time. */
export function formatMinute(instant, t) {
  const local = new Date(instant);
  const time = [local.getHours(), local.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
  return `${formatDay(dayAt(local, -local.getTimezoneOffset()), t)}, ${time}`;
}

export function formatMoney(kopecks) {
  const digits = kopecks % 100 === 0 ? 0 : 2;
  // Making a formatter takes far longer than using one.
  moneyFormats[digits] ??= new Intl.NumberFormat('ru-RU', { minimumFractionDigits: digits });
  return `${moneyFormats[digits].format(kopecks / 100)}\u00a0₽`;
}
