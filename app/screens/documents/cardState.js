import { daysBetween } from '../../../domain/calendar/index.js';
import { needsPassportInstead } from '../../../domain/documents/index.js';
import { fieldLabel, statusBadge, unusedStatus } from '../../components/papers/wording';
import { endsSoon } from './ExpiryLine';

const ICONS = {
  partial: 'edit',
  complete: 'check',
  expired: 'alert',
  replaced: 'undo',
  upcoming: 'clock',
  spare: 'copy',
};

function termOf({ t, format }, { document, expiryDate, cover }) {
  if (!expiryDate) return document.fields.term && t('documents.options.unlimited');
  return t(cover ? 'documents.expiry.paidThrough' : 'documents.card.until', { day: format.day(expiryDate) });
}

function whatIsLacking(t, { document, emptyFields: [first, ...more] }, profile) {
  if (needsPassportInstead(document.fields, profile)) return t('documents.card.needsPassport');
  return first && `${fieldLabel(t, first)}${more.length > 0 ? ` +${more.length}` : ''}`;
}

/** The one line that a card says about its Paper: `{icon, tone, label, detail}`. */
export function cardState(words, paper, { today, profile }) {
  const { t, format } = words;
  const { document, status, expiryDate, endedBy } = paper;
  const line = (name, detail) => ({ ...statusBadge(t, name), icon: ICONS[name], detail });

  if (!document) return line('partial', t('documents.card.onlyPhoto'));
  if (status === 'missing')
    return { icon: 'alert', tone: paper.isInUse ? 'danger' : 'muted', label: t('documents.card.lost') };
  if (!paper.isInUse) return line(unusedStatus(paper), termOf(words, paper));
  if (status === 'expired') {
    const day = format.day(expiryDate);
    return line(status, endedBy ? t(`documents.expiry.endedBy.${endedBy}`, { day }) : day);
  }
  if (endsSoon(paper, today)) {
    const when = format.daysLeft(daysBetween(today, expiryDate));
    return status === 'partial'
      ? line(status, termOf(words, paper))
      : { icon: 'clock', tone: 'warning', label: termOf(words, paper), detail: when };
  }
  return line(status, status === 'partial' ? whatIsLacking(t, paper, profile) : termOf(words, paper));
}
