import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pagesOf } from '../../pages/index.js';
import { withChanges } from '../../sync/fields.js';
import { bodyProblem } from '../../sync/records.js';
import { situationWith } from '../../path/__tests__/workers.js';
import { currentDocument, nextDocumentId } from '../index.js';
import { eraseItem, purgeEdits, restoreItem, trashDocument, trashItems, trashPage } from '../trash.js';
import { paperWith } from './samples.js';

const day = (number) => new Date(Date.UTC(2027, 0, number)).toISOString();
const visa = (edition) => paperWith('visa', `visa-${edition}`, { number: `${edition}` });
const page = (id, documentId) => ({
  id,
  documentId,
  imageId: '00000000-0000-4000-8000-000000000001',
  order: 1,
  width: 3,
  height: 4,
});

/** The vault after `edits`, each of which the server must accept. */
function after(vault, edits) {
  const apply = (kind, records) =>
    edits
      .filter((edit) => edit.kind === kind)
      .reduce((list, { id, body: given, changes }) => {
        const body = changes
          ? withChanges(
              list.find((record) => record.id === id),
              changes,
            )
          : given;
        if (body) assert.equal(bodyProblem(kind, body), null);
        const others = list.filter((record) => record.id !== id);
        return body ? [...others, JSON.parse(JSON.stringify({ id, ...body }))] : others;
      }, records);
  return { documents: apply('document', vault.documents), pages: apply('page', vault.pages) };
}
const listed = (vault, now = day(2)) => trashItems(vault, now).map(({ record }) => record.id);
const VAULT = { documents: [visa(1)], pages: [page('a', 'visa-1'), page('b', 'visa-1')] };

test('a trashed document comes back whole, with its pages', () => {
  const trashed = after(VAULT, trashDocument(visa(1), day(1), VAULT.pages));
  assert.equal(currentDocument(situationWith(trashed), 'visa'), null);
  const [item] = trashItems(trashed, day(2));
  assert.equal(item.daysLeft, 29);

  const restored = after(trashed, restoreItem(item));
  assert.deepEqual(currentDocument(situationWith(restored), 'visa'), { ...visa(1), updatedAt: day(1) });
  assert.equal(pagesOf(restored.pages, 'visa-1').length, 2);
});

test('a document with pages but no values can be restored, and an erased marker cannot', () => {
  const blank = { id: 'visa-1', type: 'visa', fields: {} };
  assert.deepEqual(listed(after(VAULT, trashDocument(blank, day(1), VAULT.pages))), ['visa-1']);
  assert.deepEqual(listed({ documents: [{ ...blank, trashedAt: day(1) }], pages: [] }), []);
});

test('restoring never displaces a newer document', () => {
  const trashed = after(
    { ...VAULT, documents: [visa(1), visa(2)] },
    trashDocument(visa(1), day(1), VAULT.pages),
  );
  const [item] = trashItems(trashed, day(2));
  assert.equal(currentDocument(situationWith(after(trashed, restoreItem(item))), 'visa').id, 'visa-2');
});

test('a trashed page waits in the trash while its document is there too', () => {
  const onePage = after(VAULT, trashPage(VAULT.pages[0], day(1)));
  assert.deepEqual([listed(onePage), pagesOf(onePage.pages, 'visa-1').length], [['a'], 1]);
  const both = after(onePage, trashDocument(visa(1), day(2), VAULT.pages));
  assert.deepEqual(listed(both), ['visa-1']);
  assert.deepEqual(listed(after(both, restoreItem(trashItems(both, day(2))[0]))), ['a']);
});

test('erasing and the purge after 30 days leave the same marker, which keeps the id taken', () => {
  const trashed = after(VAULT, trashDocument(visa(1), day(1), VAULT.pages));
  assert.deepEqual(purgeEdits(trashed, '2027-01-30T23:59:59Z'), []);
  const purged = after(trashed, purgeEdits(trashed, day(31)));
  assert.deepEqual(purged, {
    documents: [{ id: 'visa-1', type: 'visa', fields: {}, trashedAt: day(1) }],
    pages: [],
  });
  assert.deepEqual(after(trashed, eraseItem(trashItems(trashed, day(2))[0], trashed.pages)), purged);
  assert.equal(nextDocumentId(purged.documents, 'visa'), 'visa-2');
  assert.deepEqual(purgeEdits(purged, day(90)), []);
});

test('the purge takes old trashed pages, and nothing else', () => {
  const documents = [{ id: 'visa-1', type: 'visa', fields: {}, trashedAt: day(1) }, visa(2)];
  const pages = [
    page('live', 'visa-2'),
    { ...page('old', 'visa-2'), trashedAt: day(1) },
    { ...page('recent', 'visa-2'), trashedAt: day(20) },
  ];
  assert.deepEqual(
    purgeEdits({ documents, pages }, day(31)).map(({ id }) => id),
    ['old'],
  );
});

test('a page that reaches a deleted paper gives it 30 more days in the trash, erased or not', () => {
  const erased = { id: 'visa-1', type: 'visa', fields: {}, trashedAt: day(1) };
  for (const document of [erased, { ...visa(1), trashedAt: day(1), trashedPageIds: [] }]) {
    const vault = { documents: [document], pages: [page('late', 'visa-1')] };
    const rescued = after(vault, purgeEdits(vault, day(40)));
    const [{ record, daysLeft }] = trashItems(rescued, day(40));
    assert.deepEqual([record.wasRescued, daysLeft, rescued.pages], [true, 30, vault.pages]);
    assert.deepEqual(purgeEdits(rescued, day(41)), []);
  }
});
