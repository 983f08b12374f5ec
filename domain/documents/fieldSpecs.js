/**
 * The parts that papers are described with.
 *
 * A field has a `name`, an `input` kind (see reading.js) and `labelRu`, its caption in Russian.
 * - `required`: the document is partial without it, unless the field named by `orElse` is filled.
 * - `notBefore`: date fields that this date cannot precede.
 * - `past`: the date records something that has already happened.
 * - `usual`: the usual format, as a pattern or as a pattern for each citizenship.
 * - `check`: the checksum that the value must pass (see checksums.js).
 * - `masks`: how its digits are grouped on screen. The first that fits is used, and `#` is a digit.
 * - `absentIf(values)`: this paper has no such field, so it is neither shown nor stored.
 * - `textKey`: the key of its translated label, where the name alone would be ambiguous.
 * - `isNotPrinted`: the worker supplies it, so the paper has no caption to look for.
 */
export const optional = (name, input, labelRu, more) => ({ name, input, labelRu, required: false, ...more });
export const required = (name, input, labelRu, more) =>
  optional(name, input, labelRu, { ...more, required: true });

export const issued = (field, more) => field('issueDate', 'date', 'Дата выдачи', { past: true, ...more });
export const validUntil = (field, ...notBefore) => field('expiryDate', 'date', 'Действует до', { notBefore });

/** An expiry field and its "no expiry" box, for a paper that can have none. */
export function orNoExpiry(expiry, canHaveNone = () => true) {
  return [
    { ...expiry, absentIf: (values) => canHaveNone(values) && values.term === 'unlimited' },
    optional('term', 'choice', 'Срок действия', {
      options: ['unlimited'],
      optionsRu: { unlimited: 'Бессрочно' },
      absentIf: (values) => !canHaveNone(values),
    }),
  ];
}

export const holderName = (field) => field('holderName', 'fullName', 'Фамилия, имя, отчество');
export const holderPassport = optional('passportNumber', 'latinCode', 'Номер паспорта', {
  textKey: 'holderPassport',
});

/** Whom a paper names, which the cross-checks compare with the passport. */
export const issuedTo = [holderName(optional), holderPassport];

/**
 * @typedef {object} PaperSpec All that the vault knows about one type of paper.
 * @property {string} nameRu What an official calls it. `shortNameRu` stands on a tab.
 * @property {{icon: string, hue: string, drawing: string}} look Names from the kit's icons, the theme's
 *   `paperHues` and the drawings in app/components/papers.
 * @property {Object<string, object>} kinds What differs by the value of its `kind` field. `titleKey` there
 *   is the key of that kind's translated name.
 * @property {Object<string, object[]>} sections Its fields.
 * @property {Object<string, string[]>} places The fields that stand at each place of its drawing.
 * @property {string[]} appliesTo The statuses that require it, unless it `isWaivedFor(profile)`.
 * @property {?string} toldBy The field that tells one from another, where it has no number.
 * @property {string} startField The field that holds its first valid day.
 * @property {?string} endsBy What can end it apart from its own date (see validity.js).
 * @property {function} startsWith From the profile and the values of the paper that it replaces, if any, to
 *   the values that a new one opens with.
 * @property {?boolean} canOverlap A new one does not end the one before.
 * @property {?boolean} hasShortTerm It never runs for many years, so a far end is a typing slip.
 * @property {?boolean} isNeverRenewed It is issued once, or one never replaces another.
 * @property {?boolean} keepsOldPassport It records a past event, and rightly names the passport of that day.
 * @property {?boolean} isPrivate "Show documents" keeps it out of an official's hands.
 */

const UNLESS_STATED = {
  kinds: {},
  places: {},
  appliesTo: [],
  startField: 'issueDate',
  startsWith: (_, earlier) => ({ title: earlier?.title }),
};

/** @param {PaperSpec} spec */
export function paper(spec) {
  const sections = Object.entries(spec.sections).map(([name, fields]) => ({ name, fields }));
  return { ...UNLESS_STATED, ...spec, sections, fields: sections.flatMap(({ fields }) => fields) };
}
