import { addDays, addMonths } from '../../../../domain/calendar/index.js';
import { innProblem, snilsProblem } from '../../../../domain/documents/checksums.js';

const REGIONS = {
  77: { name: 'г. Москва', office: 'г. Москве', city: 'Москва' },
  50: { name: 'Московская область', office: 'Московской области', city: 'Подольск' },
  78: {
    name: 'г. Санкт-Петербург',
    office: 'г. Санкт-Петербургу и Ленинградской области',
    city: 'Санкт-Петербург',
  },
  47: {
    name: 'Ленинградская область',
    office: 'г. Санкт-Петербургу и Ленинградской области',
    city: 'Гатчина',
  },
  66: { name: 'Свердловская область', office: 'Свердловской области', city: 'Екатеринбург' },
  23: { name: 'Краснодарский край', office: 'Краснодарскому краю', city: 'Сочи' },
  16: { name: 'Республика Татарстан', office: 'Республике Татарстан', city: 'Казань' },
  55: { name: 'Омская область', office: 'Омской области', city: 'Омск' },
};
const MONTHS = 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'.split(' ');

export const dotted = (day) => day.split('-').reverse().join('.');
export const inWords = (day) => `${Number(day.slice(8))} ${MONTHS[day.slice(5, 7) - 1]} ${day.slice(0, 4)}`;
const quoted = (day) => `${inWords(day).replace(/^\d+/, `«${day.slice(8)}»`)} г.`;
export const chooseDayFormat = (random) =>
  random.pick([dotted, dotted, (day) => `${inWords(day)} г.`, quoted]);

function withCheckDigits(random, start, length, problemOf) {
  const number = start + random.digits(length - start.length);
  return problemOf(number) ? withCheckDigits(random, start, length, problemOf) : number;
}

/** An invented worker and what their papers say. `given` replaces any value, and later dates follow it. */
export function inventWorker(random, given = {}) {
  const pick = (words) => random.pick(words.split(', '));
  const region = given.region ?? random.pick(Object.keys(REGIONS));
  const entryDate = given.entryDate ?? addDays('2026-01-10', random.integer(0, 220));
  const patentIssueDate = given.patentIssueDate ?? addDays(entryDate, random.integer(20, 45));
  const insuredFrom = addDays(entryDate, random.integer(3, 12));
  const isUzbek = random.chance(0.6);
  const worker = {
    surname: pick('Намунаев, Каримов, Юсупов, Тошпулатов, Рахимов, Шарипов, Эргашев, Давлатов, Жураев'),
    givenName: pick('Ботир, Шерзод, Жасур, Отабек, Фируз, Далер, Хуршед, Бахтиёр, Акмал'),
    patronymic: pick('Рустамович, Алишерович, Фаррух угли, Саидович, Бахромович'),
    citizenship: isUzbek ? 'Узбекистан' : 'Таджикистан',
    passportNumber: (isUzbek ? pick('FA, FB, AB, AC') : '40') + random.digits(7),
    birthDate: addDays('1970-01-01', random.integer(0, 12_000)),
    passportIssueDate: addDays('2019-01-01', random.integer(0, 2400)),
    inn: withCheckDigits(random, '00', 12, innProblem),
    snils: withCheckDigits(random, '2', 11, snilsProblem),
    trade: pick('Подсобный рабочий, Каменщик, Повар, Уборщик территорий, Штукатур, Грузчик'),
    employerName: `ООО «${pick('Образец-Строй, Пример, Макет Сервис, Эталон')}»`,
    employerInn: withCheckDigits(random, '00', 10, innProblem),
    insurer: `${pick('АО, ООО, ПАО СК, СПАО')} «${pick('Образец, Пример-Гарантия, Страховая компания Макет')}»`,
    street: pick('Образцовая, Примерная, Новая Макетная, Пробная'),
    house: String(random.integer(1, 120)),
    flat: String(random.integer(1, 300)),
    oktmo: `45${random.digits(3)}000`,
    patentNumber: `26${random.digits(8)}`,
    blankNumber: pick('ПР, РМ, ПА') + random.digits(7),
    cardSeries: `${random.integer(10, 99)}26`,
    cardNumber: random.digits(7),
    purpose: 'work',
    stayUntil: addDays(entryDate, 89),
    registeredUntil: addDays(patentIssueDate, random.integer(60, 364)),
    insuredUntil: addDays(addMonths(insuredFrom, 12), -1),
    hiredOn: addDays(patentIssueDate, random.integer(4, 20)),
    ...{ region, entryDate, patentIssueDate, insuredFrom },
    ...given,
  };
  const fullName = [worker.surname, worker.givenName, worker.patronymic].filter(Boolean).join(' ');
  return { ...worker, fullName, holderName: fullName.toUpperCase(), place: REGIONS[region] };
}
