// Papers hold an address as one line, and the arrival notification has a row or a frame for each part of it.

const HOUSE = 'д|дом|вл|влад|владение|двлд|зд|здание|уч|участок';
const BLOCK = 'к|кор|корп|корпус|с|стр|строение|соор|сооружение';
const PREMISES = 'кв|квартира|ком|комн|комната|оф|офис|пом|помещ|помещение|каб|кабинет|эт|этаж';
const STREET =
  'ул|улица|пер|переулок|пр|пр-т|пр-кт|просп|проспект|пр-д|проезд|ш|шоссе|б-р|бул|бульвар|наб|набережная|пл|площадь|туп|тупик|аллея|линия|тракт';
const TOWN =
  'г|гор|город|с|село|д|дер|деревня|п|пос|пос[её]лок|пгт|рп|ст-ца|станица|х|хутор|мкр|микрорайон|квартал|кв-л|тер|снт';
const DISTRICT = 'р-н|район|округ|поселение|г\\. ?о|м\\. ?о|с\\. ?п|вн\\. ?тер';
const REGION = 'обл|область|край|респ|республика|ао|автономный|хмао|янао|мо';
const FEDERAL_CITY = '(?:(?:г|гор|город)[. ]+)?(?:москва|санкт-петербург|спб|севастополь)';

const pattern = (source, flags = '') => new RegExp(source, `iu${flags}`);
const withWord = (words) => pattern(`(^|[ .(])(${words})([ .)]|$)`);
const NUMBER = '[. ]*(?:№ ?)?(?:\\d|б/н|[IVX]+\\b)';
const LETTER = 'лит(?:ера?)?[. ]+\\p{L}(?!\\p{L})';

const IS = {
  postal: pattern('^(\\d{6}|россия|рф|российская федерация)$'),
  bareNumber: pattern('^\\d+ ?\\p{L}?([/-]\\d+\\p{L}?)*$'),
  building: pattern(`^((${HOUSE}|${BLOCK})${NUMBER}\\S*( \\p{L})?$|${LETTER})`),
  premises: pattern(`^(${PREMISES})${NUMBER}`),
  federalCity: pattern(`^${FEDERAL_CITY}( г\\.?)?$`),
  region: withWord(REGION),
  district: withWord(DISTRICT),
  town: withWord(TOWN),
  street: withWord(STREET),
};

// Where a comma is often left out. Each pattern's first group ends a part.
const PART_ENDS = [
  '^(\\d{6}) ',
  `(\\d\\p{L}?? ?| )(?=(?:${HOUSE}|${BLOCK}|${PREMISES})${NUMBER}|${LETTER})`,
  `((?:^|, ?)${FEDERAL_CITY}) (?!г\\.?(?:,|$))`,
  '(\\p{L} (?:обл\\.?|область|край|р-н|район)) ',
  '(\\p{L}) (?=(?:г|ул|пер|мкр)\\. ?[\\p{L}\\d]+[ -]?\\p{L})',
].map((source) => pattern(source, 'g'));
const TRAILING_NUMBER = pattern('^(.*\\p{L}\\.?) (\\d+\\p{L}?(?:[/-]\\d+)*)$');

function partsOf(text) {
  return PART_ENDS.reduce((line, end) => line.replace(end, '$1,'), text)
    .split(/[,;]/)
    .map((part) => part.trim())
    .filter((part) => part && !IS.postal.test(part));
}

function kindOf(part, found) {
  // After a flat, «к. 2» is a room and not a block.
  if (IS.building.test(part) || IS.bareNumber.test(part))
    return found.premises.length ? 'premises' : 'building';
  if (IS.premises.test(part)) return 'premises';
  if (IS.street.test(part)) return 'street';
  if (!found.region.length && (IS.federalCity.test(part) || IS.region.test(part))) return 'region';
  if (IS.district.test(part)) return 'district';
  const isInTown = found.town.length > 0 || IS.federalCity.test(found.region[0]);
  return isInTown && !IS.town.test(part) ? 'unmarked' : 'town';
}

const inFrames = (parts, count) =>
  [...parts.slice(0, count - 1), parts.slice(count - 1).join(', ')].filter(Boolean);

/**
 * `{region, district, town, street}` as texts, up to three parts of the `building` and two of the `premises`.
 * Only a postcode and the country are left out, as the blank has no boxes for them.
 */
export function splitAddress(text) {
  const found = { region: [], district: [], town: [], unmarked: [], street: [], building: [], premises: [] };
  for (const part of partsOf(text)) found[kindOf(part, found)].push(part);
  const { region, district, town, unmarked, street, building, premises } = found;
  if (!street.length && unmarked.length) street.push(unmarked.pop());

  const hasHouse = pattern(`^(\\d|(${HOUSE})${NUMBER})`).test(building[0] ?? '');
  const [, streetName, house] = (!hasHouse && TRAILING_NUMBER.exec(street.at(-1) ?? '')) || [];
  if (house) {
    street.splice(-1, 1, streetName);
    building.unshift(house);
  }
  if (IS.bareNumber.test(building[0])) building[0] = `д. ${building[0]}`;
  return {
    region: region.join(', '),
    district: district.join(', '),
    town: [...town, ...unmarked].join(', '),
    street: street.join(', '),
    building: inFrames(building, 3),
    premises: inFrames(premises, 2),
  };
}

/** A code for what an address lacks before its parts can be told apart, or null. */
export function addressProblem(text, { needsHouse = true } = {}) {
  const { region, building } = splitAddress(text);
  if (!region) return 'noRegion';
  const isClear = building.length > 0 && !building.some((part) => /^\d/.test(part));
  return needsHouse && !isClear ? 'noHouse' : null;
}
