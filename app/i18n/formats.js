import moment from 'moment';

/** Month names come from our own texts: a moment locale is global, and its Hindi rewrites digits. */
export function formatDay(isoDay, t) {
  const [year, month, day] = isoDay.slice(0, 10).split('-').map(Number);
  return t('common.date', { day, month: t(`common.months.${month}`), year });
}

/** An instant as the phone's own day and time. */
export function formatMinute(instant, t) {
  const local = moment(instant);
  return `${formatDay(local.format('YYYY-MM-DD'), t)}, ${local.format('HH:mm')}`;
}

export function formatMoney(kopecks) {
  const digits = kopecks % 100 === 0 ? 0 : 2;
  return `${(kopecks / 100).toLocaleString('ru-RU', { minimumFractionDigits: digits })}\u00a0₽`;
}
