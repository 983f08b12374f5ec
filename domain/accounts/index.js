import { boolean, object, string } from 'yup';
import { asciiDigits, readText } from '../typing.js';

const MIN_LOGIN_LENGTH = 3;
const MAX_LOGIN_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

// Keyboards and contact lists add invisible direction marks and joiners to what they paste.
const SPACING = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const APOSTROPHES = /[\u02bb\u02bc\u2018\u2019`]/g;
const PHONE_NUMBER = /^[\d+().\u2010-\u2015-]+$/;
const RUSSIAN_DOMESTIC_MOBILE = /^8(9\d{9})$/;
const RUSSIAN_MOBILE = /^7?(9\d{9})$/;
const CYRILLIC_TWINS = 'АВЕКМНОРСТХУЗ';
const LATIN_TWINS = 'ABEKMHOPCTXY3';

const hasControlCharacter = (text) => Array.from(text).some((character) => character < ' ');

/** The key that releases up to 0.2.0 gave a login. Accounts are filed under it, so it must never change. */
function firstLoginKey(login) {
  const compact = asciiDigits(login.normalize('NFKC'))
    .toLowerCase()
    .replace(SPACING, '')
    .replace(APOSTROPHES, "'");
  if (!PHONE_NUMBER.test(compact)) return compact;
  return compact.replace(/\D/g, '').replace(RUSSIAN_DOMESTIC_MOBILE, '7$1');
}

/** The form in which logins are compared. "+7 (900) 123-45-67", "8 900 1234567" and "9001234567" are one. */
export const normalizeLogin = (login) => firstLoginKey(readText(login)).replace(RUSSIAN_MOBILE, '7$1');

/**
 * The keys under which this login's account may be filed, the closest first. Earlier releases told "9001234567"
 * from "+79001234567", and where both exist each keeps its own spelling.
 */
export function loginKeys(login) {
  const key = normalizeLogin(login);
  return [...new Set([firstLoginKey(login), key, key.replace(RUSSIAN_MOBILE, '$1')])];
}

/** A recovery code is copied from paper, so case, dashes and look-alike letters don't count. */
export const normalizeRecoveryCode = (code) =>
  asciiDigits(code)
    .toUpperCase()
    .replace(/[А-Я]/g, (letter) => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? '')
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

const requiredText = (maxLength) =>
  string().typeError('required').required('required').max(maxLength, 'tooLong');

const login = requiredText(MAX_LOGIN_LENGTH).test(
  'visible',
  'required',
  (value) => !value || (normalizeLogin(value) !== '' && !hasControlCharacter(normalizeLogin(value))),
);
const newLogin = login.test('length', 'tooShort', (value) => {
  const { length } = normalizeLogin(value ?? '');
  return length === 0 || length >= MIN_LOGIN_LENGTH;
});
const password = requiredText(MAX_PASSWORD_LENGTH);
const newPassword = password.test(
  'length',
  'tooShort',
  (value) => !value || value.length >= MIN_PASSWORD_LENGTH,
);

const standingToken = string().nullable().max(1024, 'tooLong');
const willConfirmCode = boolean();
const recoveryCode = requiredText(64);

export const signUpSchema = object({ login: newLogin, password: newPassword, willConfirmCode });
export const signInSchema = object({ login, password, standingToken });
export const recoverSchema = object({
  login,
  recoveryCode,
  password: newPassword,
  willConfirmCode,
  standingToken,
});
export const refreshSchema = object({ refreshToken: requiredText(512) });
export const standingSchema = object({ standingToken: standingToken.required('required') });
export const passwordProofSchema = object({ password });
export const changePasswordSchema = object({ password, newPassword });
export const confirmCodeSchema = object({ recoveryCode });
