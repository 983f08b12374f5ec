// Each design follows its country's languages and spellings loosely. None copies a real document.

const ENGLISH_LABELS = {
  type: 'Type',
  citizenship: 'Country code',
  documentNumber: 'Passport No.',
  surname: 'Surname',
  givenNames: 'Given names',
  patronymic: 'Patronymic',
  nationality: 'Nationality',
  birthDate: 'Date of birth',
  sex: 'Sex',
  birthPlace: 'Place of birth',
  issueDate: 'Date of issue',
  expiryDate: 'Date of expiry',
  authority: 'Authority',
  personalNumber: 'Personal No.',
};

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const FRENCH_MONTHS = 'JAN FÉV MARS AVR MAI JUIN JUIL AOÛT SEPT OCT NOV DÉC'.split(' ');
const joinedBy = (separator) => (year, month, day) => [day, month, year].join(separator);
const withMonthName = (year, month, day) => `${day} ${MONTHS[month - 1]} ${year}`;
const withTwoMonthNames = (year, month, day) =>
  `${day} ${MONTHS[month - 1]}/${FRENCH_MONTHS[month - 1]} ${year.slice(2)}`;

const COUNTRIES = {
  UZB: {
    title: 'O‘ZBEKISTON RESPUBLIKASI / REPUBLIC OF UZBEKISTAN',
    nationality: 'UZBEKISTAN',
    codes: ['P<'],
    dateSpellings: [joinedBy(' '), joinedBy(' '), joinedBy('.')],
    english: { patronymic: 'Father’s name' },
    national: {
      type: 'Turi',
      documentNumber: 'Pasport raqami',
      surname: 'Familiyasi',
      givenNames: 'Ismi',
      patronymic: 'Otasining ismi',
      nationality: 'Fuqaroligi',
      birthDate: 'Tug‘ilgan sanasi',
      sex: 'Jinsi',
      birthPlace: 'Tug‘ilgan joyi',
      issueDate: 'Berilgan sanasi',
      expiryDate: 'Amal qilish muddati',
      authority: 'Kim tomonidan berilgan',
    },
  },
  TJK: {
    title: 'ҶУМҲУРИИ ТОҶИКИСТОН / REPUBLIC OF TAJIKISTAN',
    nationality: 'ТОҶИКИСТОН / TAJIKISTAN',
    codes: ['P<', 'PP'],
    dateSpellings: [joinedBy('.'), joinedBy('.'), withMonthName],
    national: {
      type: 'Навъ',
      documentNumber: 'Рақам',
      surname: 'Насаб',
      givenNames: 'Ном',
      nationality: 'Шаҳрвандӣ',
      birthDate: 'Санаи таваллуд',
      sex: 'Ҷинс',
      birthPlace: 'Ҷои таваллуд',
      issueDate: 'Оғози эътибор',
      expiryDate: 'Анҷоми эътибор',
      authority: 'Мақом',
    },
  },
  KGZ: {
    title: 'КЫРГЫЗ РЕСПУБЛИКАСЫ / THE KYRGYZ REPUBLIC',
    nationality: 'KYRGYZ REPUBLIC',
    codes: ['P<'],
    dateSpellings: [joinedBy('.'), joinedBy(' '), withTwoMonthNames],
    national: {
      type: 'Түрү',
      surname: 'Фамилиясы',
      givenNames: 'Аты',
      patronymic: 'Атасынын аты',
      nationality: 'Жарандыгы',
      birthDate: 'Туулган күнү',
      sex: 'Жынысы',
      birthPlace: 'Туулган жери',
      issueDate: 'Берилген күнү',
      expiryDate: 'Колдонуу мөөнөтү',
      authority: 'Берген мекеме',
      personalNumber: 'Жеке номери',
    },
  },
  IND: {
    title: 'REPUBLIC OF INDIA',
    nationality: 'INDIAN',
    codes: ['P<'],
    dateSpellings: [joinedBy('/')],
    english: { authority: 'Place of issue', givenNames: 'Given name(s)' },
    national: {},
  },
};

export const COUNTRY_CHOICES = Object.keys(COUNTRIES);

// Rows of fields, top to bottom. A row's fields share its width equally.
const TOP_ROWS = [['type', 'citizenship', 'documentNumber'], ['surname'], ['givenNames'], ['patronymic']];
const LOWER_ROWS = [
  [['nationality', 'birthDate'], ['sex', 'birthPlace'], ['issueDate', 'expiryDate'], ['authority']],
  [['nationality'], ['birthDate', 'sex'], ['birthPlace'], ['issueDate', 'authority'], ['expiryDate']],
  [['nationality', 'sex'], ['birthDate', 'birthPlace'], ['authority'], ['issueDate', 'expiryDate']],
];
const CARD_BACK_ROWS = [['birthPlace'], ['authority'], ['issueDate', 'personalNumber']];

/** How one document looks: its wording, layout, type and colours. Sizes are in millimetres. */
export function chooseDesign(random, country, kind) {
  const { title, nationality, codes, dateSpellings, english, national } = COUNTRIES[country];
  const isCard = kind === 'idCard';
  const spell = random.pick(dateSpellings);
  const toLabelCase = random.chance(0.3) ? (text) => text.toUpperCase() : (text) => text;
  const labels = { ...ENGLISH_LABELS, ...english };
  return {
    kind,
    title,
    nationality,
    code: isCard ? 'ID' : random.pick(codes),
    size: isCard ? { width: 85.6, height: 54 } : { width: 125, height: 88 },
    rows: isCard ? CARD_BACK_ROWS : [...TOP_ROWS, ...random.pick(LOWER_ROWS)],
    labelOf: (name) => toLabelCase([national[name], labels[name]].filter(Boolean).join(' / ')),
    spellDay: (day) => spell(...day.split('-')),
    valueFont: random.pick([
      'Sans',
      'Sans Bold',
      'Sans Bold',
      'Narrow Bold',
      'Serif Bold',
      'Mono',
      'Mono Bold',
    ]),
    valueSize: random.between(2.7, 3.3),
    labelFont: random.pick(['Sans', 'Sans', 'Narrow Italic']),
    labelSize: random.between(1.6, 2),
    hue: random.between(0, 360),
    ink: `hsl(230, 15%, ${random.integer(6, 20)}%)`,
    zoneWeight: random.between(0, 0.1),
  };
}
