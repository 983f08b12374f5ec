import { EXAM_LEVEL, FIRST_LEVEL, isInScope, slotsOf } from './blueprint.js';
import { sum } from './numbers.js';
import { daysToExam } from './study.js';

/** Little better than guessing. */
const LOST_BELOW = 0.42;
const LAST_DAYS = 7;

/** Easier Russian for someone who is lost in a scope's exam-like tasks, unless the exam is near. */
export function suitedLevel(study, { subjects }, scope) {
  const inScope = subjects.filter(({ slot }) => isInScope(slot, scope));
  const rightShare = sum(inScope.map(({ share, chance }) => share * chance)) / slotsOf(scope).length;
  return rightShare < LOST_BELOW && daysToExam(study) > LAST_DAYS ? FIRST_LEVEL : EXAM_LEVEL;
}
