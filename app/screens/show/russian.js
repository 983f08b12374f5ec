import countryNames from 'i18n-iso-countries/langs/ru.json';
import { countryName, OWN_RUSSIAN_NAMES } from '../../../domain/countries.js';
import { DOCUMENT_SPECS, documentValues } from '../../../domain/documents/index.js';
import documentTexts from '../../i18n/ru/documents.json';

// An official reads this screen, so its words don't follow the app's language.
export const RUSSIAN = {
  title: 'Документы',
  copies: 'Копии не заменяют оригиналы.',
  expired: 'Срок действия истёк',
  paidThrough: 'Оплачен по',
  lastDay: (day) => `Последний день действия: ${russianDay(day)}`,
  page: (number) => `Страница ${number}`,
};

export const russianDay = (day) => day.split('-').reverse().join('.');

export const russianName = ({ type, fields }) =>
  fields.kind === 'idCard' ? documentTexts.options.idCard : DOCUMENT_SPECS[type].nameRu;

/** The filled fields as `{name, label, value}`, the holder's name first. */
export function russianRows(document, regionName) {
  const formats = {
    date: russianDay,
    region: regionName,
    country: (code) => OWN_RUSSIAN_NAMES[code] ?? countryName(code, countryNames),
    choice: (option) => documentTexts.options[option] ?? option,
  };
  const values = documentValues(document);
  const { fields } = DOCUMENT_SPECS[document.type];
  const bothSpellings = (name) => [values[`${name}Cyrillic`], values[name]].filter(Boolean).join(' / ');
  const names = fields
    .filter(({ input }) => input === 'latinName')
    .map(({ name, labelRu }) => ({ name, label: labelRu, value: bothSpellings(name) }));
  // The months typed on a patent leave out later payments; the screen shows its last paid day instead.
  const others = fields
    .filter(({ name, input }) => name in values && !['latinName', 'cyrillicName', 'months'].includes(input))
    .map(({ name, input, labelRu }) => ({
      name,
      label: labelRu,
      value: (formats[input] ?? String)(values[name]),
    }));
  return [...names, ...others].filter(({ value }) => value);
}
