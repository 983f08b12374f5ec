import { isCyrillic } from './reading.js';
import { DOCUMENT_SPECS } from './specs.js';
import { documentValues } from './values.js';

const LATIN_NAME_FIELDS = ['surname', 'givenNames', 'patronymic'];

/** A visa prints a name in both alphabets, so only the words in the name's main one are compared. */
function wordsOf(name) {
  const cyrillic = isCyrillic(name);
  const upper = name.toUpperCase();
  const plain = cyrillic ? upper.replace(/Ё/g, 'Е') : upper.normalize('NFD');
  return plain
    .replace(/['ʻʼ]|[\u0300-\u036f]/g, '')
    .split(/[\s.,/-]+/)
    .filter((word) => word && isCyrillic(word) === cyrillic);
}

const isSameWord = (a, b) => a === b || ((a.length === 1 || b.length === 1) && a[0] === b[0]);

/** Word order, initials and a left-out patronymic are no disagreement. Nor is another alphabet. */
function namesDisagree(one, other) {
  if (isCyrillic(one) !== isCyrillic(other)) return false;
  const [shorter, longer] = [wordsOf(one), wordsOf(other)].sort((a, b) => a.length - b.length);
  if (shorter.join('') === longer.join('')) return false;
  return !shorter.every((word) => longer.some((candidate) => isSameWord(word, candidate)));
}

function passportNames(passport) {
  const values = documentValues(passport);
  return ['', 'Cyrillic']
    .map((ending) => LATIN_NAME_FIELDS.map((name) => values[name + ending]).filter(Boolean))
    .filter((parts) => parts.length > 0)
    .map((parts) => ({ paper: passport, name: parts.join(' ') }));
}

const finding = (kind, { id, type, fields }, field, more) => ({
  kind,
  type,
  id,
  field,
  value: fields[field],
  ...more,
});

/** Each paper is held against the passport and the papers before it that raised no doubt. */
function nameFindings(passport, papers) {
  const trusted = passportNames(passport);
  return papers.flatMap((paper) => {
    const name = paper.fields.holderName;
    if (!name) return [];
    const rival = trusted.find((known) => namesDisagree(known.name, name));
    if (rival)
      return finding('nameDiffers', paper, 'holderName', { expected: rival.name, rival: rival.paper });
    trusted.push({ paper, name });
    return [];
  });
}

function numberFindings([passport, ...earlier], papers) {
  const expected = passport?.fields.number;
  return papers.flatMap((paper) => {
    const number = paper.fields.passportNumber;
    if (!expected || !number || number === expected) return [];
    const isOld = earlier.some(({ fields }) => fields.number === number);
    if (isOld && DOCUMENT_SPECS[paper.type].keepsOldPassport) return [];
    return finding(isOld ? 'oldPassport' : 'passportNumberDiffers', paper, 'passportNumber', { expected });
  });
}

/** Names and passport numbers on `papers` that disagree. `passports` has the one in use first. */
export const holderFindings = (passports, papers) => [
  ...numberFindings(passports, papers),
  ...nameFindings(passports[0], papers),
];
