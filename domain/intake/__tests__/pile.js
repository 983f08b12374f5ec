// Sheets as the reader leaves them, and a vault to confirm them into.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { documentFromValues } from '../../documents/index.js';
import { factsFromRecords } from '../../facts.js';
import { defaultReference } from '../../reference/index.js';
import { deriveSituation } from '../../situation/index.js';
import { bodyProblem } from '../../sync/records.js';
import { confirmedEdits } from '../edits.js';
import { reviewSheets } from '../review.js';

const TODAY = '2026-12-10';
const PROFILE = { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-05-20' };

/** Moscow's month in 2026. */
export const RATE = 1_000_000;
export const PATENT = { series: '77', number: '2600000001', region: '77', issueDate: '2026-06-15' };

export function sheet(type, values = {}, { side = null, ...more } = {}) {
  const id = randomUUID();
  const fields = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
  const picture = { imageId: id, width: 3, height: 4, fileKey: id };
  return {
    id,
    fileId: id,
    ...picture,
    step: 'done',
    ...more,
    reading: { type, side, fields, ...more.reading },
  };
}

export const receipt = (paidOn, values, more) =>
  sheet('receipt', { paidOn, amountMinor: RATE, ...values }, more);

export const answered = (sheets, answers) => sheets.map((each) => ({ ...each, answers }));

/** `saved` has the values of each type of paper that the vault begins with. */
export function openVault(saved = {}) {
  const records = new Map();
  function save(edits) {
    for (const { kind, id, ...edit } of JSON.parse(JSON.stringify(edits))) {
      const body = edit.body ?? { ...records.get(`${kind}/${id}`).record, ...edit.changes };
      if (kind !== 'patentPayment') assert.equal(bodyProblem(kind, body), null);
      records.set(`${kind}/${id}`, { kind, record: { ...body, id } });
    }
  }
  const list = (wanted) =>
    [...records.values()].filter(({ kind }) => kind === wanted).map(({ record }) => record);
  const situation = () => ({
    ...deriveSituation(factsFromRecords(list, defaultReference, TODAY)),
    pages: list('page'),
  });
  const review = (sheets) => reviewSheets(sheets, situation());

  function confirm(sheets) {
    const reviewed = review(sheets);
    assert.equal(reviewed.obstacleId, null);
    const { edits, sheetIds } = confirmedEdits(reviewed, situation(), `${TODAY}T09:00:00.000Z`);
    save(edits);
    return sheetIds;
  }

  save([
    { kind: 'user', id: 'profile', body: PROFILE },
    ...Object.entries(saved).map(([type, values]) => ({
      kind: 'document',
      id: `${type}-1`,
      body: documentFromValues(type, values),
    })),
  ]);
  return { save, list, situation, review, confirm, monthsPaid: () => situation().patent.monthsPaid };
}
