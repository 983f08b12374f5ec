/** What each of the demo's stand-ins can be told to answer. The first is its answer at the start. */
export const STAND_IN_ANSWERS = {
  payment: ['paid', 'failed', 'timeout'],
  registers: ['clear', 'found', 'notFound', 'timeout'],
  assistant: ['answer', 'timeout'],
};
