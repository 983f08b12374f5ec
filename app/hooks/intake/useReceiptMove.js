import { v4 as uuid } from 'uuid';
import { readMoney } from '../../../domain/intake/money.js';
import { pictureOf } from '../../../domain/pages/pictures.js';
import { usePages } from '../pages/usePages';
import { useIntake } from './useIntake';

/** Gives the way to put a saved receipt into "Add papers", where it can become a payment. Null if it has no page. */
export function useReceiptMove({ id, issueDate, fields: { amount } }) {
  const intake = useIntake();
  const pages = usePages(id);
  const typed = {
    ...(issueDate && { paidOn: issueDate }),
    ...(readMoney(amount ?? '') && { amountMinor: amount }),
  };

  async function move() {
    if (intake.sheets.list().some(({ fromDocumentId }) => fromDocumentId === id)) return;
    const origin = { fileId: id, fromDocumentId: id, chosenType: 'receipt', answers: { typed } };
    for (const page of pages)
      await intake.sheets.add({ ...pictureOf(page), ...origin, id: uuid(), step: 'read' });
  }

  return pages.length > 0 ? move : null;
}
