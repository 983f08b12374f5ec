export {
  currentDocument,
  editionsOf,
  isOtherPaper,
  isReplaced,
  nextDocumentId,
  nextEditionId,
  otherPapers,
} from './editions.js';
export {
  DOCUMENT_SPECS,
  DOCUMENT_TYPES,
  fieldSpec,
  officialName,
  OTHER_TYPES,
  PAPER_TYPES,
  placeOfField,
  specOf,
} from './specs.js';
export { documentSummary, needsPassportInstead, paperSummary, requiredTypes } from './status.js';
export {
  documentFromValues,
  documentValues,
  isAbsent,
  isNeeded,
  missingFields,
  startingValues,
} from './values.js';
export { readValue, readValues } from './reading.js';
export { splitSeries } from './series.js';
export { editorSchema, fieldProblem, fieldWarning } from './validation.js';
