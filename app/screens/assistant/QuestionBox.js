import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_LENGTH, QUESTIONS_A_DAY } from '../../../domain/assistant/index.js';
import { PillButton, TextField } from '../../components/kit';

/** The typed question stays until it has been answered. */
export function QuestionBox({ onAsk, busy, failure }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const question = text.trim();
  const code = question.length > MAX_QUESTION_LENGTH ? 'tooLong' : failure;
  const limits = { length: MAX_QUESTION_LENGTH, questions: QUESTIONS_A_DAY };
  const canAsk = question !== '' && code !== 'tooLong' && !busy;

  async function ask() {
    if (canAsk && (await onAsk(question))) setText((typed) => (typed === text ? '' : typed));
  }

  return (
    <>
      <TextField
        testID="assistant-question"
        label={t('assistant.question')}
        value={text}
        onChange={setText}
        autoCorrect
        returnKeyType="send"
        onSubmitEditing={ask}
        error={code && t([`assistant.errors.${code}`, 'assistant.errors.assistantUnavailable'], limits)}
      />
      <PillButton
        testID="assistant-send"
        label={t('assistant.send')}
        busy={busy}
        disabled={!canAsk}
        onPress={ask}
      />
    </>
  );
}
