import { readQuestion } from './cues.js';
import { CLEAR_MEANINGS, LIKELY_MEANINGS } from './meanings.js';
import { TOPICS } from './topics.js';

// A strange word may be the real subject, so a meaning that is only likely needs this many cues for each.
const CUES_PER_STRANGE_WORD = 3;

/** The topics that fit a question, best first. None when it is about something that the guide lacks. */
export function findTopics(question, language, status) {
  const { cues, strangeWords } = readQuestion(question, language);
  if (status === 'eaeu' && cues.has('jobEnded')) cues.add('eaeuCountry');
  // The guide knows what follows a lost job only in the EAEU. "Until your visa ends" could be false comfort.
  const isUncovered = cues.has('jobEnded') && !cues.has('eaeuCountry') && !cues.has('wages');
  if (cues.has('elsewhere') || isUncovered) return [];
  const isUnderstood = cues.size >= strangeWords * CUES_PER_STRANGE_WORD;
  const ids = [...CLEAR_MEANINGS, ...(isUnderstood ? LIKELY_MEANINGS : [])]
    .filter(([, needs]) => needs.split(' ').every((choice) => choice.split('|').some((cue) => cues.has(cue))))
    .map(([id]) => id);
  return [...new Set(ids)].map((id) => TOPICS.find((topic) => topic.id === id));
}
