import MiniSearch from 'minisearch';
import { cuesOf } from './cues.js';
import { TOPICS } from './topics.js';

// These stand in questions on any subject, so they count for less.
const VAGUE_CUES = ['next', 'deadline', 'documents', 'days', 'get', 'check', 'pay'];
const weightOf = (cue) => (VAGUE_CUES.includes(cue) ? 1 : 2);

const index = new MiniSearch({ fields: ['about', 'hints'] });
index.addAll(TOPICS.map((topic, id) => ({ ...topic, id })));

/** The topics that fit a question, best first. None when it is about something that the guide lacks. */
export function findTopics(question, language) {
  const cues = cuesOf(question, language);
  if (cues.includes('elsewhere')) return [];
  return index
    .search(cues.join(' '), { filter: ({ match }) => Object.values(match).flat().includes('about') })
    .map(({ id, match }) => ({ id, weight: Object.keys(match).reduce((sum, cue) => sum + weightOf(cue), 0) }))
    .sort((a, b) => b.weight - a.weight || a.id - b.id)
    .map(({ id }) => TOPICS[id]);
}
