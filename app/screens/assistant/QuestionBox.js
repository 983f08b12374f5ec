import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QUESTION_LENGTH, QUESTIONS_A_DAY } from '../../../domain/assistant/index.js';
import { PillButton, TextField } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

/** The typed question stays until it has been answered. */
export function QuestionBox({ onAsk, busy, failure }) {
  const { t } = useTranslation();
  const go = useGo();
  const [text, setText] = useState('');
  const question = text.trim();
  const code = question.length > MAX_QUESTION_LENGTH ? 'tooLong' : failure?.code;
  const limits = { length: MAX_QUESTION_LENGTH, questions: QUESTIONS_A_DAY };
  const canAsk = question !== '' && code !== 'tooLong' && !busy;

  async function send(asked) {
    if (await onAsk(asked)) setText((typed) => (typed.trim() === asked.text ? '' : typed));
  }
  const ask = () => canAsk && send({ text: question });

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
      {code === 'assistantUnavailable' ? (
        <PillButton
          testID="assistant-guide"
          variant="outline"
          label={t('assistant.fromGuide')}
          onPress={() => send({ ...failure.question, isForGuide: true })}
        />
      ) : null}
      {failure && code !== 'assistantUnavailable' ? (
        <PillButton
          testID="assistant-help"
          variant="outline"
          label={t('assistant.helpOffline')}
          onPress={() => go('Help')}
        />
      ) : null}
    </>
  );
}
