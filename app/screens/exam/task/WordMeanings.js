import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Scroller, Stack, Text } from '../../../components/kit';
import { DECK } from '../../../data/exam';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { ListenButton } from './ListenButton';

function Meaning({ lemma }) {
  const { t } = useTranslation();
  const { words } = useExamTexts();
  const inDeck = DECK.find(({ word }) => word === lemma);
  return (
    <Row gap="$sm" paddingVertical={2}>
      <Stack flex={1}>
        <Text variant="label" lang="ru">
          {inDeck?.stressed ?? lemma}
        </Text>
        <Text role="status">{words[lemma] ?? t('exam.notInGlossary')}</Text>
      </Stack>
      {inDeck ? <ListenButton testID="word-sound" sound={lemma} text={lemma} /> : null}
    </Row>
  );
}

/** The dictionary form and meaning of each word that was looked up. */
export function WordMeanings({ words, onClose }) {
  const { t } = useTranslation();
  const { lemmaOf } = useExamTexts();
  const lemmas = new Set(words.map((word) => lemmaOf(word) ?? word));
  return (
    <Row testID="word-meanings" alignItems="flex-start" gap="$xs">
      <Scroller style={styles.list}>
        {[...lemmas].map((lemma) => (
          <Meaning key={lemma} lemma={lemma} />
        ))}
      </Scroller>
      <IconButton testID="word-close" icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, maxHeight: 176 } });
