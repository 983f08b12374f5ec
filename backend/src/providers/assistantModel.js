import { array, object, string } from 'yup';
import { languageOf } from '../../../languages/index.js';
import { createGateway, ProviderError } from './gateway.js';

// Room for a model that thinks aloud before it answers.
const MAX_ANSWER_TOKENS = 2000;
const MAX_ANSWER_LENGTH = 4000;

const completionSchema = object({
  choices: array(
    object({
      finish_reason: string().nullable(),
      message: object({ content: string().required() }).required(),
    }),
  )
    .required()
    .min(1),
}).required();

/** Some models put their reasoning before the answer, with or without the opening tag, or never close it. */
const withoutThinking = (content) =>
  content
    .replace(/^[^]*<\/think(ing)?>/i, '')
    .replace(/<think(ing)?>[^]*/i, '')
    .trim();

const instructions = ({ language, opening, articles, today, status, dates }) =>
  [
    `You help a foreign worker in Russia. Answer in ${languageOf(language).englishName}, in a few short, plain sentences, with no markup.`,
    'Use only the articles and dates below. If they do not answer the question, say that you do not know, and advise asking the migration office or a lawyer.',
    'Never work out a date or an amount yourself, and never say that the worker is legal, paid up or clear.',
    `Today is ${today}. The worker's status: ${status ?? 'unknown'}.`,
    ...(opening ? [`The worker has just been told this, so don't repeat or contradict it: ${opening}`] : []),
    ...dates.map(
      ({ source, subject, dueDate }) =>
        `${dueDate < today ? 'Missed deadline' : 'Deadline'}, ${source} ${subject}: ${dueDate}`,
    ),
    ...articles.map(({ title, text }) => `\n${title}\n${text}`),
  ].join('\n');

/** A model behind an OpenAI-compatible endpoint. docs/server/providers.md says what it is sent. */
export function createAssistantModel({ model, ...settings }) {
  const gateway = createGateway(settings);
  return {
    async answer({ question, ...context }) {
      // With no article it could only answer from its own memory of the law.
      if (context.articles.length === 0) return null;
      const messages = [
        { role: 'system', content: instructions(context) },
        { role: 'user', content: question },
      ];
      const request = { model, messages, max_tokens: MAX_ANSWER_TOKENS };
      const [choice] = (await gateway.post('/chat/completions', request, completionSchema)).choices;
      // Half an answer can leave out the condition that it hangs on.
      if (['length', 'content_filter'].includes(choice.finish_reason))
        throw new ProviderError('refused', choice.finish_reason);
      const text = withoutThinking(choice.message.content);
      if (!text || text.length > MAX_ANSWER_LENGTH)
        throw new ProviderError('strangeReply', 'no usable answer');
      return text;
    },
  };
}
