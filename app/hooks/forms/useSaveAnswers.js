import { answerEdits } from '../../../domain/forms/index.js';
import { useAttempt } from '../useAttempt';
import { useRecordWriter } from '../useRecordWriter';

/** Saves `{name: value}` answers, and shows a failure. */
export function useSaveAnswers(facts) {
  const writer = useRecordWriter();
  const [attempt] = useAttempt();
  return (answers) => attempt(() => writer.saveAll(answerEdits(answers, facts, new Date().toISOString())));
}
