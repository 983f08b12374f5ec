import { documentFromValues } from '../index.js';

const PERMIT = { series: '77', number: '2600123456', region: '77', issueDate: '2026-12-10' };

/** The least that makes each document complete in January 2027. The person is invented. */
export const COMPLETE_VALUES = {
  passport: {
    number: 'FA0012345',
    surname: 'NAMUNAEV',
    givenNames: 'BOTIR',
    citizenship: 'UZB',
    birthDate: '1990-05-20',
    sex: 'M',
    expiryDate: '2034-05-19',
  },
  visa: { number: '1234567', validFrom: '2026-11-01', expiryDate: '2027-10-31' },
  migrationCard: { series: '4626', number: '0123456', entryDate: '2026-11-20', purpose: 'work' },
  registration: { address: 'Москва, ул. Примерная, 1', expiryDate: '2027-06-01' },
  workPermit: { ...PERMIT, expiryDate: '2027-10-31' },
  patent: { ...PERMIT, monthsPaid: 3 },
  insurance: { insurer: 'Пример', number: 'ДМС-1', expiryDate: '2027-11-20' },
  contract: { employerName: 'ООО «Пример»', trade: 'Повар', startDate: '2026-12-15' },
};

/** A paper with just these values, as the app's records hold it. */
export const paperWith = (type, id, values, more) => ({ id, ...documentFromValues(type, values), ...more });
export const recordOf = ({ id, ...body }) => ({ kind: 'document', id, body });

export const sampleBody = (type, changes) =>
  documentFromValues(type, { ...COMPLETE_VALUES[type], ...changes });
export const sampleRecord = (type, changes) => ({
  kind: 'document',
  id: `${type}-1`,
  body: sampleBody(type, changes),
});
