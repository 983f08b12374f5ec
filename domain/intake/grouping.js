import { MAIN_TYPES } from '../documents/specs.js';
import { compareValues } from './likeness.js';
import { suggestionsOf, valuesOf } from './sheets.js';

const typeOf = ({ chosenType, reading }) => chosenType ?? reading?.type ?? null;
const sideOf = ({ reading }) => reading?.side;
const valuesIn = (sheets, type) => valuesOf(suggestionsOf(sheets, type));
const compare = ({ sheets, type }, sheet) => compareValues(valuesIn(sheets, type), valuesIn([sheet], type));

/** A file's pages are one paper, until one of them clearly begins another. */
function continuesFile(group, sheet) {
  const type = typeOf(sheet);
  if (!type || !group.type) return true;
  if (type === group.type) return compare(group, sheet).differ.length === 0;
  return !sheet.chosenType && type !== 'passport' && Object.keys(valuesIn([sheet], type)).length === 0;
}

function isOtherSide(group, sheet) {
  const sides = group.sheets.map(sideOf).filter(Boolean);
  const lacksIt = sideOf(sheet) && sides.length > 0 && !sides.includes(sideOf(sheet));
  return lacksIt && !compare(group, sheet).differ.includes('number');
}

/** A worker has one of each main paper at a time, but may have several certificates of one type. */
function isFurtherPage(group, sheet) {
  const { agree, differ } = compare(group, sheet);
  if (differ.length > 0) return false;
  const repeatsSide = sideOf(sheet) && group.sheets.map(sideOf).includes(sideOf(sheet));
  return agree.length > 0 || (MAIN_TYPES.includes(group.type) && !repeatsSide);
}

function groupFor(sheet, groups) {
  const type = typeOf(sheet);
  if (sheet.isApart) return null;
  const lastFirst = groups
    .filter(({ sheets }) => !sheets[0].isApart || sheets[0].fileId === sheet.fileId)
    .reverse();
  const ofFile = lastFirst.find(({ sheets }) => sheets.some(({ fileId }) => fileId === sheet.fileId));
  if (ofFile && continuesFile(ofFile, sheet)) return ofFile;
  if (!type || ['receipt', 'paymentSlip', 'passport'].includes(type)) return null;
  const ofType = lastFirst.filter((group) => group.type === type);
  return (
    ofType.findLast((group) => isOtherSide(group, sheet)) ??
    ofType.find((group) => isFurtherPage(group, sheet))
  );
}

const newGroup = (sheet) => ({ id: sheet.id, type: typeOf(sheet), sheets: [sheet] });

/** Sorts sheets into papers, each `{id, type, sheets, answers}` with its front first. An unknown one has no type. */
export function groupSheets(sheets) {
  const groups = [];
  for (const sheet of sheets.filter(({ pageOf }) => !pageOf)) {
    const group = groupFor(sheet, groups);
    if (group) Object.assign(group, { type: group.type ?? typeOf(sheet), sheets: [...group.sheets, sheet] });
    else groups.push(newGroup(sheet));
  }
  for (const sheet of sheets.filter(({ pageOf }) => pageOf)) {
    const group = groups.find((each) => each.sheets.some(({ id }) => id === sheet.pageOf));
    if (group) group.sheets.push(sheet);
    else groups.push(newGroup(sheet));
  }
  const isFront = (sheet) => Number(sideOf(sheet) === 'front');
  return groups.map((group) => ({
    ...group,
    answers: group.sheets.find(({ answers }) => answers)?.answers ?? {},
    sheets: [...group.sheets].sort((a, b) => isFront(b) - isFront(a)),
  }));
}
