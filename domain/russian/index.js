// How documents are worded for an official or an employer, whatever language the worker reads.
import countryNames from 'i18n-iso-countries/langs/ru.json' with { type: 'json' };
import { countryName, OWN_RUSSIAN_NAMES } from '../countries.js';
import { DOCUMENT_SPECS, documentValues, officialName, paperSummary } from '../documents/index.js';
import { lookUp } from '../lookUp.js';

const OPTIONS = {
  passport: 'Паспорт',
  idCard: 'ID-карта',
  M: 'Мужской',
  F: 'Женский',
  X: 'Не указан (X)',
  single: 'Однократная',
  double: 'Двукратная',
  multiple: 'Многократная',
  work: 'Работа',
  private: 'Частный',
  study: 'Учёба',
  tourism: 'Туризм',
  business: 'Деловой',
  other: 'Другое',
  employment: 'Трудовой',
  civil: 'Гражданско-правовой',
};

export const russianDay = (day) => String(day).split('-').reverse().join('.');

export const russianCountry = (code) => lookUp(OWN_RUSSIAN_NAMES, code) ?? countryName(code, countryNames);

export const russianName = (document) => document.fields.title || officialName(document);

const FORMATS = {
  date: russianDay,
  country: russianCountry,
  region: (code, _, { regions }) => regions.find((region) => region.code === code)?.nameRu ?? code,
  choice: (option, field) => lookUp(field.optionsRu, option) ?? lookUp(OPTIONS, option) ?? option,
};

export const russianValue = (field, value, reference) =>
  String(FORMATS[field.input]?.(value, field, reference) ?? value);

const NAME_INPUTS = ['latinName', 'cyrillicName'];

function nameRows(fields, values) {
  const names = fields.filter(({ input }) => NAME_INPUTS.includes(input));
  const isSecondSpelling = (field) => names.some(({ name }) => field.name === `${name}Cyrillic`);
  return names
    .filter((field) => !isSecondSpelling(field))
    .map(({ name, labelRu }) => ({
      name,
      label: labelRu,
      value: [values[`${name}Cyrillic`], values[name]].filter(Boolean).join(' / '),
    }));
}

// The months typed on a patent leave out later payments, so its last paid day stands in their place.
function paidRows(document, situation) {
  const { cover } = paperSummary(document, situation);
  if (!cover) return [];
  const [late] = cover.latePayments;
  const doubt = late && `${russianDay(late.paidOn)}. Действие патента могло прекратиться`;
  return [
    { name: 'paidThrough', label: 'Оплачен по', value: russianDay(cover.paidThrough) },
    { name: 'latePayment', label: 'Платёж после срока', value: doubt },
  ];
}

/** The filled fields as `{name, label, value}`, the holder's name first. */
export function russianRows(document, situation) {
  const values = documentValues(document);
  const { fields } = DOCUMENT_SPECS[document.type];
  const others = fields
    .filter(({ name, input }) => name in values && ![...NAME_INPUTS, 'months'].includes(input))
    .map((field) => ({
      name: field.name,
      label: field.labelRu,
      value: russianValue(field, values[field.name], situation.reference),
    }));
  return [...nameRows(fields, values), ...others, ...paidRows(document, situation)].filter(
    ({ value }) => value,
  );
}
