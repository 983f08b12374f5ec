import { answerEdits } from '../../../domain/forms/index.js';
import { useAttempt } from '../useAttempt';
import { useRecordWriter } from '../records/useRecordWriter';

/** Saves `{name: value}` answers, and shows a failure. */
export function useSaveAnswers(situation) {
  const writer = useRecordWriter();
  const [attempt] = useAttempt();
  return (answers) =>
    attempt(() => writer.saveAll(answerEdits(answers, situation, new Date().toISOString())));
}
