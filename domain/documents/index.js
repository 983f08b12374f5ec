export {
  currentDocument,
  editionsOf,
  isOtherDocument,
  isReplaced,
  nextDocumentId,
  nextEditionId,
  otherDocuments,
} from './editions.js';
export {
  DOCUMENT_SPECS,
  MAIN_TYPES,
  fieldSpec,
  officialName,
  OTHER_TYPES,
  DOCUMENT_TYPES,
  placeOfField,
  specOf,
} from './specs.js';
export { paperInUse, needsPassportInstead, paperSummary, requiredTypes } from './status.js';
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
