import { readValue } from '../documents/index.js';
import { answerOf, questionRow } from '../forms/index.js';
import { valuesOf } from '../forms/questions.js';
import { russianCountry, russianDay } from '../russian/index.js';

export const CV_QUESTIONS = ['name', 'citizenship', 'phone', 'trades', 'languages'];
export const JOB_PARTS = ['trade', 'employer', 'period'];

/** How a CV is worded by default: the agencies that read it are Russian. */
export const RUSSIAN_WORDING = {
  lang: 'ru',
  country: russianCountry,
  headings: {
    title: 'Резюме',
    citizenship: 'Гражданство',
    phone: 'Телефон',
    trades: 'Профессии',
    experience: 'Опыт работы',
    languages: 'Языки',
  },
};

/** The jobs that the worker listed. Until there is such a list, it is their contract's, once it has begun. */
export function jobsOf(facts) {
  if (facts.answers.experience) return facts.answers.experience;
  const { employerName, trade = '', startDate, expiryDate } = valuesOf('contract', facts);
  if (!employerName || startDate > facts.today) return [];
  const end = expiryDate < facts.today ? russianDay(expiryDate) : '…';
  return [{ trade, employer: employerName, period: startDate ? `${russianDay(startDate)} – ${end}` : '' }];
}

export const cvGaps = (facts) =>
  CV_QUESTIONS.map((name) => questionRow(name, facts)).filter(({ gap }) => gap);

const tidy = (typed) => readValue({ input: 'text' }, typed);

/** The CV as the preview and the PDF both show it: sections of `{lead, text}` entries, none of them empty. */
export function buildCv(facts, { lang, country, headings }) {
  const citizenship = answerOf('citizenship', facts);
  const answer = (name) => [{ text: questionRow(name, facts).text }];
  const entriesByName = {
    citizenship: [{ text: citizenship && country(citizenship) }],
    phone: answer('phone'),
    trades: answer('trades'),
    experience: jobsOf(facts).map(({ trade, employer, period }) => ({
      lead: tidy(trade),
      text: [employer, period].map(tidy).filter(Boolean).join(', '),
    })),
    languages: answer('languages'),
  };
  const sections = Object.entries(entriesByName)
    .map(([name, all]) => ({
      heading: headings[name],
      entries: all.filter(({ lead, text }) => lead || text),
    }))
    .filter(({ entries }) => entries.length > 0);
  return { lang, title: headings.title, name: answerOf('name', facts), sections };
}
