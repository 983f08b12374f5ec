import { readValue } from '../documents/index.js';
import { answerOf, questionRow } from '../forms/index.js';
import { russianCountry } from '../russian/index.js';
import { jobsOf } from './jobs.js';

export { JOB_PARTS, jobChanges, jobsOf } from './jobs.js';

export const CV_QUESTIONS = ['name', 'citizenship', 'phone', 'trades', 'languages'];

/** How a CV is worded by default: the agencies that read it are Russian. */
export const RUSSIAN_WORDING = {
  lang: 'ru',
  country: russianCountry,
  present: 'по настоящее время',
  headings: {
    title: 'Резюме',
    citizenship: 'Гражданство',
    phone: 'Телефон',
    trades: 'Профессии',
    experience: 'Опыт работы',
    languages: 'Языки',
  },
};

export const cvRows = (situation) => CV_QUESTIONS.map((name) => questionRow(name, situation));

const tidy = (typed) => readValue({ input: 'text' }, typed);

/** The CV as the preview and the PDF both show it: sections of `{lead, text}` entries, none of them empty. */
export function buildCv(situation, { lang, country, present, headings }) {
  const citizenship = answerOf('citizenship', situation);
  const answer = (name) => [{ text: questionRow(name, situation).text }];
  const entriesByName = {
    citizenship: [{ text: citizenship && country(citizenship) }],
    phone: answer('phone'),
    trades: answer('trades'),
    experience: jobsOf(situation, present).map(({ trade, employer, period }) => ({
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
  return { lang, title: headings.title, name: answerOf('name', situation), sections };
}
