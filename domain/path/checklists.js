import { requiredTypes } from '../documents/status.js';
import { isPaymentFor } from '../patent/index.js';
import { STEP_KINDS } from './kinds.js';

/** What a checklist can name: its Russian name, and the type of paper in the vault that ticks it. */
export const CHECKLIST_ITEMS = {
  passport: { nameRu: 'Паспорт', type: 'passport' },
  passportTranslation: { nameRu: 'Нотариальный перевод паспорта', type: 'translation' },
  migrationCard: { nameRu: 'Миграционная карта', type: 'migrationCard', isNotHeldByAll: true },
  visa: { nameRu: 'Виза', type: 'visa', isNotHeldByAll: true },
  registration: { nameRu: 'Регистрация', type: 'registration' },
  hostPapers: { nameRu: 'Документы принимающей стороны' },
  photo: { nameRu: 'Фотография 3×4' },
  insurance: { nameRu: 'Полис медицинского страхования', type: 'insurance' },
  medicalCertificates: { nameRu: 'Медицинские справки', type: 'medicalCertificate' },
  fingerprintCard: { nameRu: 'Карта дактилоскопии', type: 'fingerprintCard' },
  examCertificate: { nameRu: 'Сертификат об экзамене', type: 'examCertificate' },
  advanceReceipt: { nameRu: 'Квитанция об авансе НДФЛ' },
  application: { nameRu: 'Заявление' },
  contract: { nameRu: 'Договор с работодателем', type: 'contract' },
};

/** A receipt of the running patent, or before there is one, of this stay. */
function hasAdvanceReceipt({ patent, payments, papers, entryDate }) {
  const running = patent?.standing === 'paid' ? patent.document : null;
  const isOfPatent = (payment) =>
    payment.state === 'paid' && payment.receiptImageId && isPaymentFor(running, payment);
  const isLoose = ({ type, document, startDate }) =>
    type === 'receipt' &&
    document.fields.paidFor === 'patent' &&
    startDate >= (running?.issueDate ?? entryDate);
  return (Boolean(running) && payments.some(isOfPatent)) || papers.some(isLoose);
}

const isInVault = (id, known) =>
  id === 'advanceReceipt'
    ? hasAdvanceReceipt(known)
    : known.papers.some(
        ({ type, isInUse, status }) => type === CHECKLIST_ITEMS[id].type && isInUse && status === 'complete',
      );

/**
 * What to bring, without the papers that this worker is never given. An item is `checked` once the worker
 * has `ticked` it, or while its paper is complete and valid `inVault`.
 */
export function checklistFor(kind, known, tickedIds) {
  const held = requiredTypes(known.profile);
  return (STEP_KINDS[kind].checklist ?? [])
    .filter((id) => !CHECKLIST_ITEMS[id].isNotHeldByAll || held.includes(id))
    .map((id) => ({ id, ticked: tickedIds.includes(id), inVault: isInVault(id, known) }))
    .map((item) => ({ ...item, checked: item.ticked || item.inVault }));
}
