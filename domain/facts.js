import { PROFILE_ID } from './accounts/records.js';
import { allPayments } from './payments/index.js';

export const FACT_KINDS = ['user', 'document', 'step', 'trip', 'patentPayment', 'manualPayment'];

/** Everything that the rules read about one worker on one day. `list(kind)` gives that kind's records. */
export function factsFromRecords(list, reference, today) {
  return {
    profile: list('user').find(({ id }) => id === PROFILE_ID) ?? {},
    documents: list('document'),
    steps: list('step'),
    trips: list('trip') ?? [],
    payments: allPayments(list('patentPayment'), list('manualPayment')),
    reference,
    today,
  };
}
