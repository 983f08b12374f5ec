import { readQuestion } from './cues.js';
import { CLEAR_MEANINGS, LIKELY_MEANINGS } from './meanings.js';

// These rest on a word that has no everyday use, so strange words around it change little.
const PLAIN_SUBJECTS = ['blockedCard', 'wages', 'heldPassport', 'move', 'help', 'patentReissue', 'fines'];

/** The `ids` of the topics that a question may be about, best first, and whether the first `isSure`. */
export function findTopics(question, language) {
  const { cues, strangeWords, isPolite } = readQuestion(question, language);
  if (isPolite && cues.size === 0 && strangeWords <= 1) return { ids: [], isSure: false, isGreeting: true };

  const fitting = (meanings) =>
    meanings
      .filter(([, needs]) =>
        needs.split(' ').every((choice) => choice.split('|').some((cue) => cues.has(cue))),
      )
      .map(([id]) => id);
  const clear = fitting(CLEAR_MEANINGS);
  if (cues.has('elsewhere')) return { ids: [...new Set(clear)], isSure: false };

  const likely = fitting(LIKELY_MEANINGS);
  // A strange word may be the real subject, so a meaning that is only likely needs more cues than those.
  const isUnderstood = cues.size > strangeWords && !cues.has('aside');
  const isSure =
    clear.length > 0 || PLAIN_SUBJECTS.includes(likely[0]) || (isUnderstood && likely.length > 0);
  return { ids: [...new Set([...clear, ...likely])], isSure };
}
