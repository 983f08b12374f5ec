import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crossChecks } from '../../../domain/documents/crossChecks.js';
import { DOCUMENT_SPECS, documentValues, fieldWarning } from '../../../domain/documents/index.js';
import { createSituationReader } from '../services/situation.js';
import { openBackend, policy } from './support.js';

const RECORDS = [
  ['user', 'profile', { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2026-11-01' }],
  ['document', 'passport-1', { type: 'passport', fields: { surname: 'MISOLOV', number: 'FA0000001' } }],
  [
    'document',
    'patent-1',
    { type: 'patent', issueDate: '2026-11-20', fields: { number: '1', region: '77', monthsPaid: 2 } },
  ],
  ['step', 'repeatMedical', { state: 'done' }],
  ['trip', 'trip-1', { entryDate: '0000-01-01', exitDate: '2026-06-01' }],
];

const DAYS = ['0000-01-01', '9999-12-31'];
const INSTANTS = [
  '9999-12-31T23:59:59Z',
  '9999-99-99T00:00:00Z',
  '2027-13-45T00:00:00Z',
  '20270106T00:00:00Z',
];
const NOT_TEXT = [5, { toString: 1 }, { isEscaped: true, callbacks: [1] }];
const ODD_VALUES = {
  'profile entryDate': DAYS,
  'profile disclaimerAcceptedAt': INSTANTS,
  'patent-1 issueDate': DAYS,
  'passport-1 issueDate': DAYS,
  'repeatMedical doneOn': DAYS,
  'repeatMedical doneAt': INSTANTS,
  'trip-1 exitDate': DAYS,
  'passport-1 fields.title': NOT_TEXT,
  'passport-1 fields.holderName': NOT_TEXT,
  'passport-1 fields.sex': ['constructor', '\0\ud800'],
  'passport-1 fields.citizenship': ['constructor', '__proto__'],
};

function recordsWith(place, value) {
  const [oddId, name, field] = place.split(/[ .]/);
  return RECORDS.map(([kind, id, body]) => {
    const odd = { [name]: field ? { ...body.fields, [field]: value } : value };
    return { ...policy(id), kind, body: id === oddId ? { ...body, ...odd } : body };
  });
}

for (const [place, values] of Object.entries(ODD_VALUES)) {
  test(`an odd ${place} is rejected, or breaks nothing that reads it`, async (t) => {
    const api = await openBackend(t, { demo: true });
    for (const [index, value] of values.entries()) {
      const grant = await api.signUp({ login: `worker ${index}`, password: 'a long password' });
      const { rejected } = await api.sync(grant, { changes: recordsWith(place, value) });
      if (rejected.length > 0) continue;

      const documentIds = ['passport-1', 'patent-1'];
      const { token } = await api.succeed('/shares', { documentIds, days: 1 }, grant);
      assert.doesNotMatch(
        await (await api.app.request(`/s/${token}`)).text(),
        /native code|\[object|serverError/,
      );
      await api.succeed('/assistant/messages', { text: 'How long can I stay?', language: 'en' }, grant);
      assert.notEqual((await api.get('/payments/offer', grant)).status, 500);

      const facts = await createSituationReader(api.services)(grant.user.id);
      crossChecks(facts);
      for (const document of facts.documents) {
        for (const field of DOCUMENT_SPECS[document.type].fields)
          fieldWarning(field, documentValues(document), facts);
      }
    }
  });
}
