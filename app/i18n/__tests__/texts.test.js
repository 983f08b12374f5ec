import { LANGUAGES } from '../../../languages/index.js';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;
const SCRIPTS = {
  ru: /[а-я]/,
  uz: /[a-z]/,
  tg: /[а-я]/,
  ky: /[а-я]/,
  hi: /\p{Script=Devanagari}/u,
  en: /[a-z]/,
};

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const textsOf = (language) => flatten(require(`../../../languages/${language}/screens`).default);
const baseKey = (key) => key.replace(PLURAL_ENDING, '');
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const english = textsOf('en');

describe.each(LANGUAGES.map(({ code }) => code))('%s', (language) => {
  const texts = textsOf(language);

  test('has every key, with each plural form that the language needs', () => {
    // Tajik has no plural rules, so Intl would apply those of the phone's own language, such as Russian's
    // "few". A key with no ending serves every count, and Tajik nouns do not change after a number.
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const endings = language === 'tg' ? [''] : forms.map((form) => `_${form}`);
    const wanted = english.flatMap(([key]) =>
      PLURAL_ENDING.test(key) ? endings.map((ending) => baseKey(key) + ending) : key,
    );
    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(wanted)].sort());
  });

  test('uses the same placeholders as English', () => {
    const wanted = new Map(english.map(([key, text]) => [baseKey(key), placeholders(text)]));
    expect(texts.filter(([key, text]) => placeholders(text) !== wanted.get(baseKey(key)))).toEqual([]);
  });

  test('writes its sentences in its own script', () => {
    const sentences = texts.filter(([, text]) => /\.$/.test(text));
    expect(sentences.filter(([, text]) => !SCRIPTS[language].test(text.replace(/{{.*?}}/g, '')))).toEqual([]);
  });
});
