const SOLE_TRADER = /^(ИП|индивидуальный предприниматель)\s+/i;

/** The parts of a name written surname first. A patronymic can be several words, as in «Али оглы». */
export function splitFullName(text) {
  const [surname, givenName = '', ...rest] = text.replace(SOLE_TRADER, '').split(/\s+/);
  return { surname, givenName, patronymic: rest.join(' ') };
}

/** A blank takes no initials. */
export const fullNameProblem = (text) =>
  text.includes('.') || splitFullName(text).givenName.length < 2 ? 'notFullName' : null;
