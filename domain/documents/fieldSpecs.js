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

export function paper(nameRu, fieldsBySection) {
  const sections = Object.entries(fieldsBySection).map(([name, fields]) => ({ name, fields }));
  return { nameRu, sections, fields: sections.flatMap(({ fields }) => fields) };
}
