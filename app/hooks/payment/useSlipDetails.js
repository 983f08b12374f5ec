import { useRecord } from '../records/useRecord';
import { useSituation } from '../situation/useSituation';

/** The `slipDetails` record for the region of the patent in use, or null. */
export const useSlipDetails = () => useRecord('slipDetails', useSituation().patent?.document.fields.region);
