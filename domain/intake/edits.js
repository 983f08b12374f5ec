import { trashDocument } from '../documents/trash.js';
import { documentFromValues } from '../documents/values.js';
import { receiptOf } from '../payments/receipts.js';
import { SLIP_ID } from '../payments/records.js';
import { pageEdits } from './filing.js';
import { moneyText } from './money.js';

const edit = (kind, { id, ...body }) => ({ kind, id, body });

/** A receipt or a slip that is not for the patent, as a paper of the vault. */
function asPlainPaper({ id, sheets, payment }) {
  if (!payment) return { sheets, document: { id, ...documentFromValues('other', {}) } };
  const values = { issueDate: payment.paidOn, amount: payment.amountMinor && moneyText(payment.amountMinor) };
  return { sheets, document: { id, ...documentFromValues('receipt', values) } };
}

function paperEdits(papers, counts, pages, now) {
  const patents = counts.filter(({ gainsTypedMonths }) => gainsTypedMonths).map(({ patent }) => patent);
  const documents = new Map(
    [...papers.map(({ document }) => document), ...patents].map((each) => [each.id, each]),
  );
  const added = [];
  for (const { sheets, document } of papers) {
    added.push(
      ...pageEdits(sheets, document.id, [...pages, ...added.map(({ id, body }) => ({ ...body, id }))]),
    );
  }
  return [
    ...[...documents.values()].map((document) => edit('document', { ...document, updatedAt: now })),
    ...added,
  ];
}

function paymentEdits({ fate, record, twin, payment }) {
  if (fate === 'new') return [edit('manualPayment', record)];
  return fate === 'attached' ? [{ kind: 'manualPayment', id: twin.id, changes: receiptOf(payment) }] : [];
}

/** What confirming a Review with no obstacle saves: its `edits`, and the `sheetIds` that they settle. */
export function confirmedEdits({ papers, receipts, slips, counts }, { documents, pages }, now) {
  const originOf = ({ sheets }) => documents.find(({ id }) => id === sheets[0].fromDocumentId);
  const isLive = ({ documentId, trashedAt }) =>
    !trashedAt && documents.some((each) => each.id === documentId && !each.trashedAt);
  const isHeld = ({ sheets: [{ fileKey }] }) =>
    fileKey && pages.some((page) => page.fileKey === fileKey && isLive(page));
  const plain = [...receipts, ...slips].filter(
    (item) => item.keptBecause && !originOf(item) && !isHeld(item),
  );
  const moved = receipts.filter(({ keptBecause }) => !keptBecause).flatMap((item) => originOf(item) ?? []);
  const slip = slips.findLast(({ keptBecause }) => !keptBecause)?.slip;
  return {
    edits: [
      ...paperEdits([...papers, ...plain.map(asPlainPaper)], counts, pages, now),
      ...receipts.flatMap(paymentEdits),
      ...[...new Set(moved)].flatMap((document) => trashDocument(document, now, pages)),
      ...(slip ? [edit('paymentSlip', { ...slip, id: SLIP_ID })] : []),
    ],
    sheetIds: [...papers, ...receipts, ...slips].flatMap(({ sheets }) => sheets.map(({ id }) => id)),
  };
}
