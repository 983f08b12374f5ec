// The readable half of an export: data.json, with the names of the data model.
import { array, number, object, string } from 'yup';
import { PROFILE_ID } from '../accounts/records.js';
import { DOCUMENT_TYPES, paperSummary } from '../documents/index.js';
import { pagesOf } from '../pages/index.js';
import { findProblem } from '../sync/problems.js';

const FORMAT = 'work-permit-assistant-export';
const FORMAT_VERSION = 2;
export const DATA_FILE = 'data.json';

const entityOf = (kind) => kind.replace(/^./, (letter) => letter.toUpperCase());
const kindOf = (entity) => entity.replace(/^./, (letter) => letter.toLowerCase());

function pathItem({ id }, { situation }) {
  const items = situation.allSteps;
  const index = items.findIndex(({ kind }) => kind === id);
  return { order: index + 1 || null, dueDate: items[index]?.dueDate ?? null };
}

/** Fields that the app computes and does not store. They are written for the reader, and never read back. */
const COMPUTED = {
  user: { authSubject: (_, { user }) => user.login },
  document: {
    imageIds: ({ id }, { pages }) => pagesOf(pages, id).map(({ imageId }) => imageId),
    status: (document, { situation }) =>
      DOCUMENT_TYPES.includes(document.type) ? paperSummary(document, situation).status : null,
  },
  step: {
    kind: ({ id }) => id,
    order: (step, context) => pathItem(step, context).order,
    dueDate: (step, context) => pathItem(step, context).dueDate,
  },
};

const computedFor = (kind) => (Object.hasOwn(COMPUTED, kind) ? COMPUTED[kind] : {});

function entryOf({ kind, id, body, stamp }, context) {
  const record = { ...body, id };
  const identity = kind === 'user' ? { id: context.user.id } : { id, userId: context.user.id };
  const computed = Object.entries(computedFor(kind)).map(([name, get]) => [name, get(record, context)]);
  return { ...identity, ...body, ...Object.fromEntries(computed), editStamp: stamp };
}

const pagesIn = (rows) => rows.filter(({ kind }) => kind === 'page').map(({ id, body }) => ({ ...body, id }));

/** The content of data.json. `rows` are the account's live `{kind, id, body, stamp}`. */
export function exportedData({
  rows,
  user,
  situation,
  reminderDays,
  imageFiles,
  missingImageIds,
  exportedAt,
}) {
  const context = { user, situation, pages: pagesIn(rows) };
  const entities = {};
  for (const row of rows) (entities[entityOf(row.kind)] ??= []).push(entryOf(row, context));
  entities.Deadline = situation.deadlines.map(({ id, source, refId, dueDate }) => ({
    id,
    userId: user.id,
    source,
    refId,
    dueDate,
    reminderOffsetsDays: reminderDays,
  }));
  return {
    format: FORMAT,
    formatVersion: FORMAT_VERSION,
    exportedAt,
    account: user,
    imageFiles,
    missingImageIds,
    entities,
  };
}

const headSchema = object({
  formatVersion: number().required().integer().min(1),
  exportedAt: string().required().datetime({ allowOffset: true }),
  account: object({ id: string().required().uuid(), login: string().required().max(300) }).required(),
  imageFiles: object().test((files) => Object.values(files ?? {}).every((path) => typeof path === 'string')),
  entities: object()
    .required()
    .test((entities) => Object.values(entities ?? {}).every((list) => array().required().isType(list))),
});

/** Why this parsed file can't be imported, as `{code, field}`; null when it can. */
export function dataProblem(data) {
  if (data?.format !== FORMAT) return { code: 'notAnExport' };
  if (data.formatVersion > FORMAT_VERSION) return { code: 'exportTooNew' };
  const problem = findProblem(headSchema, data);
  return problem && { code: 'exportDamaged', field: problem.field };
}

function rowOf(kind, entry) {
  const { id, userId, editStamp, ...fields } = entry ?? {};
  const stored = Object.entries(fields).filter(([name]) => !Object.hasOwn(computedFor(kind), name));
  return { kind, id: kind === 'user' ? PROFILE_ID : id, body: Object.fromEntries(stored), stamp: editStamp };
}

/** The rows of a file that passed `dataProblem`. They are not checked yet. */
export function rowsIn({ entities: { Deadline, ...stored } }) {
  return Object.entries(stored).flatMap(([entity, list]) =>
    list.map((entry) => rowOf(kindOf(entity), entry)),
  );
}
