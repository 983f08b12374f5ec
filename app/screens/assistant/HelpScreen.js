import { useTranslation } from 'react-i18next';
import { articleOn } from '../../../domain/assistant/article.js';
import { GUIDE } from '../../../domain/assistant/guide/index.js';
import { TOPIC_IDS, topicOf } from '../../../domain/assistant/topics.js';
import { contactsFor } from '../../../domain/contacts.js';
import { Card, FoldingSection, ListRow, Text } from '../../components/kit';
import { ContactRow, WhomToCall } from '../../components/situation/ContactRow';
import { useGo } from '../../hooks/useGo';
import { useReference } from '../../hooks/useReference';
import { useSituation } from '../../hooks/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Chips } from './Chips';

const ROWS_IN_SIGHT = 8;

/** The guide and the contacts, which need no network. */
export function HelpScreen() {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const contacts = contactsFor(useSituation());
  return (
    <Page testID="help-screen">
      <FoldingSection testID="help-contacts" title={t('assistant.whomToCall')}>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </FoldingSection>
      <Card gap={0}>
        <Deferred after={ROWS_IN_SIGHT}>
          {TOPIC_IDS.map((topic) => (
            <ListRow
              key={topic}
              testID={`help-${topic}`}
              title={GUIDE[i18n.language].articles[topic].title}
              onPress={() => go('HelpArticle', { topic })}
            />
          ))}
        </Deferred>
      </Card>
    </Page>
  );
}

export function HelpArticleScreen({ route }) {
  const { t, i18n } = useTranslation();
  const reference = useReference();
  const topic = topicOf(route.params?.topic);
  if (!topic) return <HelpScreen />;
  const { title, text } = articleOn(topic.id, i18n.language, reference);
  return (
    <Page testID="help-article" title={title}>
      <Card>
        <Text userSelect="text">{text}</Text>
        <WhomToCall trouble={topic.trouble ?? 'stay'} />
        <Chips chips={topic.chips} />
        <Text variant="caption" tone="muted">
          {t('assistant.informationOnly')}
        </Text>
      </Card>
    </Page>
  );
}
