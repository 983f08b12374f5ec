import { array, boolean, lazy, number, object, string } from 'yup';
import { addDays, isDay, isWorkingDay, yearOf } from '../calendar/index.js';
import { CONTACT_KINDS } from '../contacts.js';
import { COUNTRY_CODES } from '../countries.js';
import { STEP_KINDS, STEPS_BY_STATUS } from '../path/kinds.js';
import { TERM_STARTS } from '../path/starts.js';
import { MONTHLY_KOPECKS } from '../payments/records.js';
import { TERM_UNITS } from './terms.js';

const STATUSES = Object.keys(STEPS_BY_STATUS);
const RULE_KINDS = [...Object.keys(STEP_KINDS), 'registrationTreaty', 'patentPayment'];

const text = string().required().max(500);
const day = string().test('day', '${path} must be a real day, as YYYY-MM-DD', isDay);
const optionalDay = string().test(
  'day',
  '${path} must be a real day, as YYYY-MM-DD',
  (value) => value === undefined || isDay(value),
);
/** The first and last days on which a row applies. Either may be left out. */
const dated = {
  from: optionalDay,
  until: optionalDay.test('order', '${path} is before "from"', (until, { parent }) => !(until < parent.from)),
};
const whole = (min, max) => number().required().integer().min(min).max(max);
const regionCode = text.matches(/^\d{2}$/);
const countries = array(text.oneOf(COUNTRY_CODES, '${path} must be an ISO alpha-3 country code')).min(1);

// A misspelt key would otherwise be dropped in silence, and a rule would apply to the wrong people.
const closed = (shape) => object(shape).noUnknown('${path} has unknown keys: ${unknown}').required();

const table = (row, ...keys) =>
  array(row)
    .required()
    .test('unique', `\${path} repeats a value of "${keys[0]}"`, (rows) => {
      const keyOf = (each) => keys.map((key) => each?.[key]).join();
      return !Array.isArray(rows) || new Set(rows.map(keyOf)).size === rows.length;
    });

const byYear = (value) =>
  lazy((entries) => {
    const years = Object.keys(entries ?? {}).filter((key) => /^20\d{2}$/.test(key));
    return closed(Object.fromEntries(years.map((year) => [year, value])));
  });

const rule = closed({
  id: text,
  kind: text.oneOf(RULE_KINDS),
  statuses: array(text.oneOf(STATUSES)).required().min(1),
  citizenships: countries,
  exceptCitizenships: countries,
  regions: array(regionCode).min(1),
  ...dated,
  term: closed({
    from: text.oneOf(TERM_STARTS),
    count: whole(0, 366),
    unit: text.oneOf(TERM_UNITS),
  }).nullable(),
  legalBasis: text,
  checkedOn: day,
  unconfirmed: boolean().required(),
});

/** Every step keeps a row that is not narrowed to some citizenships or regions. */
function coversEveryStep(rules, context) {
  if (!Array.isArray(rules)) return true;
  const general = rules.filter((row) => Array.isArray(row?.statuses) && !row.citizenships && !row.regions);
  for (const status of STATUSES) {
    const kind = STEPS_BY_STATUS[status].find(
      (step) => !general.some((row) => row.kind === step && row.statuses.includes(status)),
    );
    if (kind) return context.createError({ message: `rules has no general "${kind}" row for "${status}"` });
  }
  return true;
}

const stayLimit = closed({
  kind: text.oneOf(['rolling', 'calendarYear', 'unbroken']),
  days: whole(1, 364),
  window: number().when(['kind', 'days'], ([kind, days], schema) =>
    kind === 'rolling' ? whole(Number(days) + 1, 730) : schema,
  ),
  cautionOnly: boolean().required(),
  cautionFor: countries,
  ...dated,
  legalBasis: text,
  checkedOn: day,
});

/** The published total of working days catches a holiday that was left out or mistyped. */
function addsUp(row) {
  const lists = [row?.nonWorkingWeekdays, row?.workingSaturdays];
  if (!lists.every(Array.isArray) || !isDay(`${row.year}-01-01`)) return true;
  let total = 0;
  for (let each = `${row.year}-01-01`; yearOf(each) === row.year; each = addDays(each, 1)) {
    if (isWorkingDay(each, { years: [row] })) total += 1;
  }
  return total === row.workingDays;
}

const calendarYear = closed({
  year: whole(2000, 2099),
  legalBasis: text,
  nonWorkingWeekdays: array(day).required(),
  workingSaturdays: array(day).required(),
  workingDays: whole(200, 270),
}).test('total', '${path}: the listed days do not add up to workingDays', addsUp);

const monthAndDay = text.test('monthAndDay', '${path} must be MM-DD', (value) => isDay(`2000-${value}`));

const region = closed({
  code: regionCode,
  nameRu: text,
  monthlyKopecks: byYear(whole(MONTHLY_KOPECKS.min, MONTHLY_KOPECKS.max)),
  legalBasis: byYear(text),
});

const clinic = closed({
  id: text,
  region: regionCode,
  name: text,
  city: text,
  addressText: text.nullable(),
  services: array(text.oneOf(['medical', 'fingerprinting', 'exam', 'patent'])).required(),
  isMigrationOffice: boolean(),
  source: text,
  sourceDate: text.nullable(),
});

const fee = closed({
  id: text,
  steps: array(text.oneOf(Object.keys(STEP_KINDS))).required(),
  exceptRegions: array(regionCode).min(1),
  ...dated,
  amountKopecks: whole(0, 100_000_000),
  source: text,
  sourceDate: text,
});

const digits = (count) => text.matches(new RegExp(`^\\d{${count}}$`), `\${path} must be ${count} digits`);
// The bank QR has these limits, and a bar would end the value there.
const codeText = (max) => text.max(max).matches(/^[^|]*$/, '${path} must not contain "|"');

/** Where the patent advance goes. The keys of `details` are those of GOST R 56042-2014. */
const treasuryDetails = closed({
  ...dated,
  details: closed({
    Name: codeText(160),
    PayeeINN: digits(10),
    KPP: digits(9),
    BankName: codeText(160),
    BIC: digits(9),
    CorrespAcc: digits(20),
    PersonalAcc: digits(20),
    CBC: digits(20),
    DrawerStatus: digits(2),
    Purpose: codeText(210),
  }),
  source: text,
  checkedOn: day,
});

const fine = closed({
  id: text,
  legalBasis: text,
  leastKopecks: whole(0, 100_000_000),
  mostKopecks: whole(0, 100_000_000),
  source: text,
  sourceDate: text.nullable(),
});

const contact = closed({
  id: text,
  kind: text.oneOf(CONTACT_KINDS),
  nameRu: text,
  citizenships: countries,
  regions: array(regionCode).min(1),
  addressText: text.nullable(),
  phone: text.nullable().matches(/^\+?\d{3,15}$/, '${path} must be digits alone'),
  url: text.nullable().matches(/^https?:\/\/\S+$/, '${path} must be a web address'),
  source: text,
  sourceDate: text.nullable(),
});

function clinicsHaveRegions(reference, context) {
  const { regions, clinics } = reference ?? {};
  if (!Array.isArray(regions) || !Array.isArray(clinics)) return true;
  const index = clinics.findIndex((place) => !regions.some((each) => each?.code === place?.region));
  const path = `clinics[${index}].region`;
  return index < 0 || context.createError({ path, message: `${path} is not in regions` });
}

export const referenceSchema = closed({
  version: whole(1, Number.MAX_SAFE_INTEGER),
  rules: table(rule, 'id').test(coversEveryStep),
  stayLimits: table(stayLimit, 'kind', 'from').min(1),
  citizenships: closed({ patent: countries.required(), eaeu: countries.required() }),
  calendar: closed({
    fixedHolidays: array(monthAndDay).required().max(60),
    years: table(calendarYear, 'year'),
  }),
  regions: table(region, 'code').min(1),
  clinics: table(clinic, 'id'),
  fees: table(fee, 'id'),
  fines: table(fine, 'id'),
  contacts: table(contact, 'id'),
  treasury: table(treasuryDetails, 'from').min(1),
  sources: closed({ rules: text, calendar: text, regions: text, clinics: text }),
})
  .test(clinicsHaveRegions)
  .strict();
