import { useTranslation } from 'react-i18next';
import { SvgXml } from 'react-native-svg';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/kit';
import { PICTURES } from '../../../data/exam';
import { CONTROL_HEIGHT } from '../../../theme/metrics';

function toneOf(id, { item, given, isMarked }) {
  if (isMarked && id === item.answer) return 'brand';
  if (id !== given) return undefined;
  return isMarked ? 'danger' : 'brand';
}

export function Options({ item, given, isMarked, translations, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Stack role="radiogroup" aria-label={item.prompt} gap="$sm">
      {item.options.map(({ id, text, picture }, index) => {
        const tone = toneOf(id, { item, given, isMarked });
        // A picture's name would give the answer away.
        const hidesName = PICTURES[picture] && !isMarked;
        return (
          <Touchable
            key={id}
            testID={`option-${id}`}
            role="radio"
            aria-checked={id === given}
            aria-label={hidesName ? t('exam.picture', { number: index + 1 }) : undefined}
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
              <Stack flex={1}>
                {hidesName ? null : (
                  <Text variant="large" lang="ru">
                    {text}
                  </Text>
                )}
                {translations?.[id] ? <Text tone="link">{translations[id]}</Text> : null}
              </Stack>
              {/* A tick on an unmarked answer would read as "right". */}
              {tone && !isMarked ? (
                <Stack width={16} height={16} borderRadius="$pill" backgroundColor="$brand" />
              ) : null}
              {tone && isMarked ? <Icon name={tone === 'danger' ? 'close' : 'check'} tone={tone} /> : null}
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}
