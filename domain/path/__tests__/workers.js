import fc from 'fast-check';
import { addDays } from '../../calendar/index.js';
import { documentFromValues } from '../../documents/index.js';
import { defaultReference } from '../../reference/index.js';

export const SEEDED = { seed: 115, numRuns: 150 };

export const anyDay = fc.integer({ min: 0, max: 1500 }).map((offset) => addDays('2025-01-01', offset));

/** An Uzbek patent worker in Moscow who entered three days ago, unless told otherwise. */
export function worker(profile = {}, rest = {}) {
  return {
    profile: { status: 'patent', citizenship: 'UZB', region: '77', entryDate: '2027-01-03', ...profile },
    documents: [],
    steps: [],
    payments: [],
    reference: defaultReference,
    today: '2027-01-06',
    ...rest,
  };
}

const numbered = { series: '77', number: '2700000001', region: '77' };
const USUAL_VALUES = {
  patent: numbered,
  workPermit: numbered,
  registration: { address: 'Москва, улица Примерная, 1' },
  contract: { employerName: 'ООО «Пример»', trade: 'Маляр', startDate: '2027-01-04' },
};

export const paper = (type, values, edition = 1) => ({
  id: `${type}-${edition}`,
  ...documentFromValues(type, { ...USUAL_VALUES[type], ...values }),
});

export const patent = (issueDate, monthsPaid, edition) => paper('patent', { issueDate, monthsPaid }, edition);

export const payment = (months, state = 'paid') => ({ patentDocumentId: 'patent-1', months, state });
