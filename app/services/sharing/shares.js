import { pagesOf } from '../../../domain/pages/index.js';
import { receiptImageIdsOf } from '../../../domain/payments/receipts.js';
import { codedError } from '../../utils/codedError.js';
import { askServer } from '../askServer.js';
import { sendEdits } from '../sendEdits.js';

/**
 * The server builds a share from its own copy, so edits and the shared pages go up first. Other images can
 * take an hour on a weak signal, and are left to the queue.
 */
export async function createShare(account, request) {
  const { records, images } = account;
  await sendEdits(account);

  const pages = request.documentIds.flatMap((id) => pagesOf(records.list('page'), id));
  // The receipt of a payment in the app is the server's own.
  const entries = records.list('manualPayment').filter(({ id }) => request.paymentIds?.includes(id));
  const imageIds = [...pages.map(({ imageId }) => imageId), ...entries.flatMap(receiptImageIdsOf)];
  for (const imageId of imageIds) await images.upload(imageId);
  // Pages in the trash count too, and so do the payments that set a patent's last day.
  const statesOf = (kind, link) =>
    records
      .list(kind)
      .flatMap((record) =>
        request.documentIds.includes(record[link]) ? records.stateOf(kind, record.id) : [],
      );
  const states = [
    ...statesOf('document', 'id'),
    ...statesOf('page', 'documentId'),
    ...statesOf('manualPayment', 'patentDocumentId'),
    ...entries.map(({ id }) => records.stateOf('manualPayment', id)),
    ...imageIds.map((imageId) => images.get().states.get(imageId)),
  ];
  if (states.includes('refused')) throw codedError('notOnServer');

  return askServer(account, { kind: 'share', path: '/shares', body: request });
}

export const revokeShare = (account, id) =>
  askServer(account, { kind: 'share', path: `/shares/${id}/revoke` });
