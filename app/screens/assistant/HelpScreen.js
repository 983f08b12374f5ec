import { useTranslation } from 'react-i18next';
import { articleOn } from '../../../domain/assistant/article.js';
import { TOPIC_IDS, topicOf } from '../../../domain/assistant/topics.js';
import { contactsFor } from '../../../domain/contacts.js';
import { Card, FoldingSection, ListRow, Text } from '../../components/kit';
import { ContactRow, WhomToCall } from '../../components/situation/ContactRow';
import { useGo } from '../../hooks/useGo';
import { useReference } from '../../hooks/situation/useReference';
import { useSituation } from '../../hooks/situation/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Chips } from './Chips';
import { WithGuide } from './WithGuide';

const ROWS_IN_SIGHT = 8;

function Contents({ guide }) {
  const { t } = useTranslation();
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
              title={guide.articles[topic].title}
              onPress={() => go('HelpArticle', { topic })}
            />
          ))}
        </Deferred>
      </Card>
    </Page>
  );
}

function Article({ topic, guide }) {
  const { t } = useTranslation();
  const { title, text } = articleOn(topic.id, guide, useReference());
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

/** The guide and the contacts, or one `topic`'s article. They need no network. */
export function HelpScreen({ route }) {
  const topic = topicOf(route.params?.topic);
  return (
    <WithGuide>
      {(guide) => (topic ? <Article {...{ topic, guide }} /> : <Contents guide={guide} />)}
    </WithGuide>
  );
}
