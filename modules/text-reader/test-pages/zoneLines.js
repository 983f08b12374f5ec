import { checkDigit } from '../../../domain/passport/characters.js';

const padded = (text, width) => text.replaceAll(' ', '<').padEnd(width, '<').slice(0, width);
const checked = (text) => text + checkDigit(text);
const shortDay = (day) => day.replaceAll('-', '').slice(2);

/** The holder's machine-readable zone: TD1 for an ID card, TD3 for a passport. */
export function zoneLines(holder, { kind, code }) {
  const { citizenship, sex, personalNumber } = holder;
  const name = `${holder.surname}<<${holder.givenNames}`;
  const number = checked(padded(holder.documentNumber, 9));
  const birth = checked(shortDay(holder.birthDate));
  const expiry = checked(shortDay(holder.expiryDate));

  if (kind === 'idCard') {
    const numbers = number + padded(personalNumber, 15);
    const composite = checkDigit(numbers + birth + expiry);
    return [
      code + citizenship + numbers,
      padded(birth + sex + expiry + citizenship, 29) + composite,
      padded(name, 30),
    ];
  }
  const optional = personalNumber ? checked(padded(personalNumber, 14)) : padded('', 15);
  return [
    padded(code + citizenship + name, 44),
    number + citizenship + birth + sex + expiry + optional + checkDigit(number + birth + expiry + optional),
  ];
}
