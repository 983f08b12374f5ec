import { useRecord } from '../useRecord';
import { useSituation } from '../useSituation';

/** The `slipDetails` record for the region of the patent in use, or null. */
export const useSlipDetails = () => useRecord('slipDetails', useSituation().patent?.document.fields.region);
