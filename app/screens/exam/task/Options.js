import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { russianWordsIn } from '../../../../domain/exam/glossary.js';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../../../components/kit';
import { SvgXml } from '../../../components/kit/svg';
import { PICTURES } from '../../../data/exam';
import { CONTROL_HEIGHT } from '../../../theme/metrics';
import { isTextLarge } from '../../../theme/typeScale';
import { LookUpContext, RussianText } from './RussianText';

function toneOf(id, { item, given, isMarked }) {
  if (isMarked && id === item.answer) return 'brand';
  if (id !== given) return undefined;
  return isMarked ? 'danger' : 'brand';
}

export function Options({ item, label, given, isMarked, translations, onAnswer }) {
  const { t } = useTranslation();
  const glossary = useContext(LookUpContext);
  return (
    <Stack role="radiogroup" aria-label={label} gap="$sm">
      {item.options.map(({ id, text, picture }, index) => {
        const tone = toneOf(id, { item, given, isMarked });
        // A picture's name would give the answer away.
        const hidesName = PICTURES[picture] && !isMarked;
        // Until the task is marked a tap on an option answers it, so its words have a button of their own.
        const words = glossary && !isMarked && !hidesName ? russianWordsIn(text) : [];
        const name =
          item.kind === 'card' ? (
            <Text variant="large" lang={item.asks === 'spelling' ? 'ru' : undefined}>
              {text}
            </Text>
          ) : (
            <RussianText variant={isTextLarge() ? 'body' : 'large'} translation={translations?.[id]}>
              {text}
            </RussianText>
          );
        return (
          <Row key={id}>
            <Touchable
              testID={`option-${id}`}
              role="radio"
              aria-checked={id === given}
              aria-label={hidesName ? t('exam.picture', { number: index + 1 }) : undefined}
              style={styles.option}
              onPress={isMarked ? undefined : () => onAnswer(id)}
            >
              <Row
                minHeight={CONTROL_HEIGHT}
                gap={12}
                paddingHorizontal={12}
                paddingVertical={10}
                borderRadius="$true"
                borderWidth={1.5}
                borderColor={tone ? `$${tone}` : '$outline'}
                backgroundColor={tone ? `$${tone}Tint` : '$card'}
              >
                {PICTURES[picture] ? <SvgXml xml={PICTURES[picture]} width={108} height={72} /> : null}
                <Stack flex={1}>{hidesName ? null : name}</Stack>
                {/* A tick on an unmarked answer would read as "right". */}
                {tone && !isMarked ? (
                  <Stack width={16} height={16} borderRadius="$pill" backgroundColor="$brand" />
                ) : null}
                {tone && isMarked ? <Icon name={tone === 'danger' ? 'close' : 'check'} tone={tone} /> : null}
              </Row>
            </Touchable>
            {words.length > 0 ? (
              <Stack marginRight={-12}>
                <IconButton
                  testID={`words-of-${id}`}
                  icon="language"
                  label={t('exam.wordsOfOption', { number: index + 1 })}
                  onPress={() => glossary.lookUp(words)}
                />
              </Stack>
            ) : null}
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ option: { flex: 1 } });
