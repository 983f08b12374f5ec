export { filingEdits } from './filing.js';
export { refusalOf, worstFirst } from './readings.js';
export { reviewScan } from './review.js';
export { stripOf } from './strips.js';
