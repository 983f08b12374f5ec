import { lookUp } from '../lookUp.js';
import { MAIN_SPECS } from './mainSpecs.js';
import { OTHER_SPECS } from './otherSpecs.js';

/** A PaperSpec (fieldSpecs.js) for each type. The list, the editor, validation and status all read this table. */
export const DOCUMENT_SPECS = { ...MAIN_SPECS, ...OTHER_SPECS };

export const MAIN_TYPES = Object.keys(MAIN_SPECS);
export const OTHER_TYPES = Object.keys(OTHER_SPECS);
export const DOCUMENT_TYPES = Object.keys(DOCUMENT_SPECS);
export const MAX_TEXT_LENGTH = 300;

export const fieldSpec = (type, name) => DOCUMENT_SPECS[type].fields.find((field) => field.name === name);

/** The spec of a paper (`{type, fields?}`), with what its kind changes. */
export const specOf = ({ type, fields }) => ({
  ...DOCUMENT_SPECS[type],
  ...lookUp(DOCUMENT_SPECS[type].kinds, fields?.kind),
});

export const officialName = (paper) => specOf(paper).nameRu;

/** Where on a paper one of its fields usually stands, if that is known. */
export function placeOfField(paper, name) {
  const { places } = specOf(paper);
  return Object.keys(places).find((place) => places[place].includes(name));
}
