import { handOver } from '../services/platform/errands';

/** `handOver(leave)` runs a call that opens another app or tab. A quick return from it takes no PIN. */
export const useHandOver = () => handOver;
