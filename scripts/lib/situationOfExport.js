import { openAsBlob, statSync } from 'node:fs';
import { MAX_DATA_BYTES, readData, readExport } from '../../app/services/backup/readExport.js';
import { rowsIn } from '../../domain/backup/format.js';
import { isDay } from '../../domain/calendar/index.js';
import { FACT_KINDS, factsFromRecords } from '../../domain/facts.js';
import { defaultReference } from '../../domain/reference/index.js';
import { deriveSituation } from '../../domain/situation/index.js';
import { situationReport } from '../../domain/situation/report.js';
import { bodyProblem } from '../../domain/sync/records.js';

const MESSAGES = {
  ENOENT: 'There is no such file.',
  notAnExport: "This is not an export of this app. Give the export's ZIP or its data.json.",
  exportDamaged: 'This is neither a whole ZIP nor JSON in UTF-8. The export may be damaged or cut short.',
  exportTooNew: 'A newer release made this export.',
  exportTooLarge: 'The file is larger than any export.',
  exportRepacked: 'The ZIP has a password or an unusual compression. Unpack it and give its data.json.',
};

/** Only the server writes these, so they have no schema. A wrong one would move the paid-through day. */
function paymentProblem({ state, months, paidAt }) {
  if (state !== 'paid') return null;
  if (!Number.isInteger(months) || months < 1) return { field: 'body.months' };
  return isDay(paidAt?.slice?.(0, 10)) && !Number.isNaN(Date.parse(paidAt)) ? null : { field: 'body.paidAt' };
}

function recordOf({ kind, id, body }) {
  const problem = kind === 'patentPayment' ? paymentProblem(body) : bodyProblem(kind, body);
  if (typeof id !== 'string') throw new Error(`A ${kind} has no id.`);
  if (problem) throw new Error(`The ${kind} "${id}" has an invalid ${problem.field.replace('body.', '')}.`);
  return { ...body, id };
}

async function dataIn(path) {
  try {
    if (!statSync(path).isFile()) throw new Error(MESSAGES.notAnExport);
    const blob = await openAsBlob(path);
    const read = async (start, length) =>
      new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
    if ((await blob.slice(0, 2).text()) === 'PK') return (await readExport({ size: blob.size, read })).data;
    if (blob.size > MAX_DATA_BYTES) throw new Error(MESSAGES.exportTooLarge);
    return await readData(await read(0, blob.size));
  } catch (error) {
    if (error.field) throw new Error(`The export has an invalid ${error.field}.`);
    throw new Error(MESSAGES[error.code] ?? error.message);
  }
}

export async function situationOfExport(path, today) {
  const rows = rowsIn(await dataIn(path)).filter(({ kind }) => FACT_KINDS.includes(kind));
  const list = (kind) => rows.filter((row) => row.kind === kind).map(recordOf);
  return situationReport(deriveSituation(factsFromRecords(list, defaultReference, today)));
}
