import { anonymous } from '../../../domain/assistant/anonymous.js';
import { allDates, answerQuestion } from '../../../domain/assistant/answer.js';
import { articleOn } from '../../../domain/assistant/article.js';
import { GUIDE } from '../../../domain/assistant/guides.js';
import { QUESTIONS_A_DAY } from '../../../domain/assistant/index.js';
import { topicOf } from '../../../domain/assistant/topics.js';
import { moscowDay } from '../../../domain/calendar/index.js';
import { ApiError } from '../errors.js';
import { ProviderError } from '../providers/gateway.js';

const KEPT_MESSAGES = 200;

export function createAssistant({ serverRecords, readSituation, pacing, model, log, now }) {
  const instant = () => new Date(now()).toISOString();

  /** Saving the question first takes its place in the day's allowance, whatever else is being asked. */
  const saveQuestion = (userId, text) =>
    serverRecords.change(userId, async ({ list, add, remove }) => {
      const newestFirst = (await list('chatMessage')).sort((a, b) => b.order - a.order);
      const askedToday = newestFirst.filter(
        ({ role, createdAt }) => role === 'user' && moscowDay(createdAt) === moscowDay(now()),
      );
      if (askedToday.length >= QUESTIONS_A_DAY) throw new ApiError(429, 'dailyLimit');
      for (const { id } of newestFirst.slice(KEPT_MESSAGES - 2)) await remove('chatMessage', id);

      // Two on, since the last question may still be waiting for its answer.
      const order = (newestFirst[0]?.order ?? 0) + 2;
      return add('chatMessage', { role: 'user', text, createdAt: instant(), order });
    });

  /** With no article, a model could only answer from its own memory of the law. */
  function reworded({ topic, opening, offered }, { text, language, isForGuide }, situation) {
    if (isForGuide || !topicOf(topic)) return null;
    return model?.answer({
      question: anonymous(text, situation.documents),
      language,
      opening,
      today: situation.today,
      status: situation.profile.status,
      dates: allDates(situation),
      articles: [{ topic }, ...offered].map((each) =>
        articleOn(each.topic, GUIDE[language], situation.reference),
      ),
    });
  }

  async function answerTo(asked, situation) {
    const request = { ...asked, language: asked.language ?? situation.profile.language ?? 'ru' };
    const guided = answerQuestion(request, situation);
    const { opening, ...answer } = guided;
    const body = (await reworded(guided, request, situation)) ?? answer.text;
    return { ...answer, text: opening ? `${opening}\n\n${body}` : body, hasOpening: Boolean(opening) };
  }

  async function ask(userId, request) {
    const question = await saveQuestion(userId, request.text.trim());
    try {
      const situation = await pacing.run(`facts ${userId}`, () =>
        readSituation(userId, request.utcOffsetMinutes),
      );
      const answer = await answerTo(request, situation);
      const message = { role: 'assistant', ...answer, createdAt: instant(), order: question.order + 1 };
      return { ...(await serverRecords.change(userId, ({ add }) => add('chatMessage', message))), question };
    } catch (error) {
      // A question with no answer costs nothing.
      await serverRecords.change(userId, ({ remove }) => remove('chatMessage', question.id));
      if (!(error instanceof ProviderError)) throw error;
      log.error({ err: error }, 'Assistant model failed');
      throw new ApiError(503, 'assistantUnavailable');
    }
  }

  return { ask };
}
