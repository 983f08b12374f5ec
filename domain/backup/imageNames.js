// What the pictures in an export are called: by kind and day, in letters that every unzipper keeps.
import { isDay } from '../calendar/index.js';
import { DOCUMENT_TYPES, specOf } from '../documents/index.js';
import { startOf } from '../documents/validity.js';
import { imageIdsOf, pagesOf } from '../pages/index.js';
import { receiptImageIdsOf } from '../payments/receipts.js';

const hyphenated = (name) =>
  name
    .replace(/[A-Z]/g, '-$&')
    .toLowerCase()
    .replace(/[^a-z\d-]/g, '');
const dated = (kind, day) => `${hyphenated(kind)}-${isDay(day) ? day : 'undated'}`;
const numbered = (name, index) => `${name}-page-${String(index + 1).padStart(2, '0')}`;

function paperName(id, documents) {
  // One that is only photographed has no record, and its id begins with its type.
  const paper = documents.find((document) => document.id === id) ?? { type: id.split('-')[0], fields: {} };
  if (!DOCUMENT_TYPES.includes(paper.type)) return dated('paper');
  const { kind } = paper.fields;
  const name = Object.keys(specOf(paper).kinds).includes(kind) ? `${paper.type}-${kind}` : paper.type;
  const start = startOf(paper);
  return !start && paper.expiryDate ? dated(`${name}-until`, paper.expiryDate) : dated(name, start);
}

/**
 * Maps each image that the rows name to its place in the ZIP, without the file's ending. No two files have
 * one name, so the folders can be rearranged.
 */
export function imagePaths(rows, { documents, payments }) {
  const paths = new Map();
  const place = (id, path) => id && !paths.has(id) && paths.set(id, path);
  const uses = new Map();
  function unique(name) {
    uses.set(name, (uses.get(name) ?? 0) + 1);
    return uses.get(name) > 1 ? `${name}_${uses.get(name)}` : name;
  }

  const pages = rows.filter(({ kind }) => kind === 'page').map(({ id, body }) => ({ ...body, id }));
  for (const documentId of new Set(pages.map((page) => page.documentId))) {
    const name = unique(paperName(documentId, documents));
    pagesOf(pages, documentId).forEach(({ imageId, photoImageId, pdfImageId }, index) => {
      const path = `pages/${name}/${numbered(name, index)}`;
      place(imageId, path);
      place(photoImageId, `${path}-photo`);
      place(pdfImageId, `${path}-original`);
    });
  }
  for (const payment of payments.filter(({ receiptImageId }) => receiptImageId)) {
    const path = `receipts/${unique(dated('patentReceipt', payment.paidOn))}`;
    receiptImageIdsOf(payment).forEach((id, index) => place(id, index === 0 ? path : numbered(path, index)));
    place(payment.receiptPhotoImageId, `${path}-photo`);
    place(payment.receiptPdfImageId, `${path}-original`);
  }
  for (const { kind, body } of rows) {
    for (const id of imageIdsOf(body).filter((each) => !paths.has(each)))
      place(id, `other/${unique(body.trashedAt ? 'deleted-page' : hyphenated(kind))}`);
  }
  return paths;
}
