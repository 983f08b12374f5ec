import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestedTopics } from '../../../domain/assistant/suggestions.js';
import { Notice, PillButton, Stack, Text } from '../../components/kit';
import { useChat } from '../../hooks/assistant/useChat';
import { useSituation } from '../../hooks/situation/useSituation';
import { Page } from '../../templates/Page';
import { Revealed } from '../../templates/Revealed';
import { StandInChoice } from '../../components/StandInChoice';
import { Answer } from './Answer';
import { QuestionBox } from './QuestionBox';

const MESSAGES_A_PAGE = 10;

function Question({ text }) {
  return (
    <Stack
      testID="question"
      alignSelf="flex-end"
      maxWidth="88%"
      backgroundColor="$brand"
      borderRadius="$panel"
      padding={12}
    >
      <Text tone="onBrand">{text}</Text>
    </Stack>
  );
}

export function AssistantScreen() {
  const { t, i18n } = useTranslation();
  const chat = useChat();
  const situation = useSituation();
  const [{ busy, failure, isAnswered }, setProgress] = useState({});
  const [shownCount, setShownCount] = useState(MESSAGES_A_PAGE);
  const shown = chat.messages.slice(-shownCount);
  const latestQuestion = shown.filter(({ role }) => role === 'user').pop();

  async function ask(question) {
    if (busy) return false;
    setProgress({ busy: true });
    try {
      await chat.ask({ ...question, language: i18n.language });
      setProgress({ isAnswered: true });
      return true;
    } catch ({ code }) {
      setProgress({ failure: { code, question } });
      return false;
    }
  }

  return (
    <Page testID="assistant-screen" footer={<QuestionBox onAsk={ask} busy={busy} failure={failure} />}>
      <Notice testID="assistant-banner" text={t('assistant.banner')} />
      <StandInChoice provider="assistant" />
      {shown.length < chat.messages.length ? (
        <PillButton
          variant="ghost"
          label={t('assistant.earlier')}
          onPress={() => setShownCount(shownCount + MESSAGES_A_PAGE)}
        />
      ) : null}
      {shown.map((message) => {
        if (message.role !== 'user')
          return (
            <Answer
              key={message.id}
              message={message}
              isNew={isAnswered && message === shown.at(-1)}
              onAsk={ask}
            />
          );
        // An answer is read from its beginning, which is just under its question.
        const Frame = message === latestQuestion ? Revealed : Fragment;
        return (
          <Frame key={message.id}>
            <Question text={message.text} />
          </Frame>
        );
      })}
      {suggestedTopics(situation).map((topic) => (
        <PillButton
          key={topic}
          testID={`suggested-${topic}`}
          variant="outline"
          label={t(`assistant.suggested.${topic}`)}
          disabled={busy}
          onPress={() => ask({ text: t(`assistant.suggested.${topic}`), topic })}
        />
      ))}
    </Page>
  );
}
