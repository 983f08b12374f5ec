import { addDays, addMonths } from '../../../domain/calendar/index.js';
import { checkDigit } from '../../../domain/passport/characters.js';

// Common names, joined at random. `LATIN:КИРИЛЛИЦА` where the document prints both.
const list = (text) => text.split(/,\s*/).map((entry) => entry.split(':'));
const LETTERS = [...'ABCDEFGHJKLMNPRSTUVWZ'];

const PEOPLE = {
  UZB: {
    surnames: list(`NAMUNAEV, KARIMOV, YUSUPOV, TOSHPULATOV, KHOLMIRZAEV, ABDURAKHMONOV, ERGASHEV, QODIROV,
      JURAEV, SOBIROV, MAKHKAMOV, ISKANDAROV, BOZOROV, FAYZULLAEV, GULOMOV, XUDOYBERDIYEV`),
    M: list('BOTIR, SHERZOD, JASUR, OTABEK, ULUGBEK, AKMAL, FARRUKH, DOSTON, MUKHAMMAD ALI, QUVONCHBEK'),
    F: list('DILNOZA, GULCHEKHRA, MALIKA, NIGORA, ZUKHRA, SHAKHNOZA, FERUZA, MUKADDAS'),
    places: list('TASHKENT, SAMARKAND, FERGANA REGION, ANDIJAN, NAMANGAN REGION, BUKHARA, KASHKADARYA'),
    authority: (random) => random.pick([`MIA ${random.digits(5)}`, 'STATE PERSONALIZATION CENTRE']),
    number: (random) => random.pick(['FA', 'FB', 'AA', 'AB', 'AC']) + random.digits(7),
    patronymic: ([father], sex, random) => [
      father.split(' ')[0] + random.pick(sex === 'M' ? ['OVICH', ' UGLI'] : ['OVNA', ' KIZI']),
    ],
    personalNumber({ birthDate, sex }, random) {
      const [year, month, day] = birthDate.split('-');
      const digits = `${(year < 2000 ? 3 : 5) + (sex === 'F')}${day}${month}${year.slice(2)}${random.digits(6)}`;
      return digits + checkDigit(digits);
    },
  },
  TJK: {
    surnames: list(`NAMUNOV:НАМУНОВ, RAHIMOV:РАҲИМОВ, SHARIPOV:ШАРИПОВ, NAZAROV:НАЗАРОВ, JURAEV:ҶӮРАЕВ,
      SAIDOV:САИДОВ, QURBONOV:ҚУРБОНОВ, MIRZOEV:МИРЗОЕВ, DAVLATOV:ДАВЛАТОВ, KHOLOV:ХОЛОВ, GHAFUROV:ҒАФУРОВ`),
    M: list(`FARID:ФАРИД, FIRUZ:ФИРУЗ, DALER:ДАЛЕР, JAMSHED:ҶАМШЕД, SUHROB:СУҲРОБ, PARVIZ:ПАРВИЗ,
      KHURSHED:ХУРШЕД, BAKHTIYOR:БАХТИЁР`),
    F: list('MADINA:МАДИНА, ZARINA:ЗАРИНА, NILUFAR:НИЛУФАР, MANIZHA:МАНИЖА, TAHMINA:ТАҲМИНА'),
    places: list('TAJIKISTAN, DUSHANBE, KHUJAND, KULOB, BOKHTAR, ISTARAVSHAN'),
    authority: (random) =>
      `${random.pick(['DMIA', 'PRS MIA'])} IN ${random.pick(['DUSHANBE', 'SUGHD', 'KHATLON'])}`,
    number: (random) => `40${random.digits(7)}`,
    personalNumber: (_holder, random) => (random.chance(0.6) ? `35${random.digits(11)}` : ''),
  },
  KGZ: {
    surnames: list(`ULGUEV:УЛГУЕВ, ASANOV:АСАНОВ, TOKTOGULOV:ТОКТОГУЛОВ, ZHUMABAEV:ЖУМАБАЕВ, OSMONOV:ОСМОНОВ,
      MAMYTOV:МАМЫТОВ, SYDYKOV:СЫДЫКОВ, ABDYKADYROV:АБДЫКАДЫРОВ, BEKBOLOTOV:БЕКБОЛОТОВ, OMURKULOV:ӨМҮРКУЛОВ`),
    M: list(`AIBEK:АЙБЕК, NURLAN:НУРЛАН, AZAMAT:АЗАМАТ, BAKYT:БАКЫТ, ERMEK:ЭРМЕК, CHYNGYZ:ЧЫНГЫЗ,
      TALANT:ТАЛАНТ, KUBANYCHBEK:КУБАНЫЧБЕК`),
    F: list('AIGUL:АЙГУЛ, NURZAT:НУРЗАТ, CHOLPON:ЧОЛПОН, ZHYLDYZ:ЖЫЛДЫЗ, AIPERI:АЙПЕРИ'),
    places: list('KYRGYZ REPUBLIC, BISHKEK, OSH, JALAL-ABAD, NARYN, BATKEN'),
    authority: (random) => `${random.pick(['SRS', 'MDD', 'MKK'])} 21${random.digits(4)}`,
    number: (random, kind) => (kind === 'idCard' ? 'ID' : random.pick(['AC', 'PE'])) + random.digits(7),
    patronymic: ([latin, cyrillic], sex) =>
      sex === 'M' ? [`${latin}OVICH`, `${cyrillic}ОВИЧ`] : [`${latin}OVNA`, `${cyrillic}ОВНА`],
    personalNumber: ({ birthDate, sex }, random) =>
      (sex === 'M' ? '2' : '1') + birthDate.split('-').reverse().join('') + random.digits(5),
  },
  IND: {
    surnames: [['']].concat(list('SINGH, KUMAR, SHARMA, YADAV, PATEL, NAIK, VENKATARAMAN, KHAN, MALIK, DAS')),
    M: list('TESTRAJ, RAJESH KUMAR, AMIT, DEEPAK, GURPREET, MOHAMMED IQBAL, VIVEK, KARTHIK, ASHOK'),
    F: list('KIRAN, PRIYA, SUNITA DEVI, LAKSHMI, ANJALI, POOJA'),
    places: [['PATNA, BIHAR'], ['JAIPUR, RAJASTHAN'], ['LUDHIANA, PUNJAB'], ['DELHI'], ['KOCHI, KERALA']],
    authority: (random) => random.pick(['DELHI', 'MUMBAI', 'LUCKNOW', 'CHANDIGARH', 'HYDERABAD']),
    number: (random) =>
      random.pick(LETTERS) +
      (random.chance(0.8) ? random.digits(7) : random.pick(LETTERS) + random.digits(6)),
    personalNumber: (_holder, random) => (random.chance(0.5) ? random.digits(13) : ''),
    hasFeminineSurnames: false,
  },
};

function inventDates(random) {
  const issueDate = addDays('2018-01-01', random.integer(0, 8 * 365));
  const anniversary = addMonths(issueDate, 12 * random.pick([10, 10, 10, 5]));
  return {
    birthDate: addDays('1962-01-01', random.integer(0, 40 * 365)),
    issueDate,
    expiryDate: addDays(anniversary, random.pick([-1, -1, 0])),
  };
}

/** An invented person and their document, under the field names that a scan gives. */
export function inventHolder(random, citizenship, kind) {
  const people = PEOPLE[citizenship];
  const sex = random.chance(0.7) ? 'M' : 'F';
  const isFeminine = sex === 'F' && people.hasFeminineSurnames !== false;
  const [surname, surnameCyrillic] = random
    .pick(people.surnames)
    .map((name, script) => (isFeminine ? name + ['A', 'А'][script] : name));
  const [givenNames, givenNamesCyrillic] = random.pick(people[sex]);
  const [patronymic, patronymicCyrillic] = people.patronymic?.(random.pick(people.M), sex, random) ?? [];
  const holder = {
    documentNumber: people.number(random, kind),
    surname,
    givenNames,
    citizenship,
    sex,
    ...inventDates(random),
    birthPlace: random.pick(people.places)[0],
    authority: people.authority(random),
    patronymic,
    surnameCyrillic,
    givenNamesCyrillic,
    patronymicCyrillic,
  };
  return { ...holder, personalNumber: people.personalNumber(holder, random) };
}
