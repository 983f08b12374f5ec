import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latinLettersIn } from '../../../../domain/exam/marking.js';
import { PillButton, Row, Stack, Text, TextField, Touchable } from '../../../components/kit';

const LETTERS = [...'абвгдеёжзийклмнопрстуфхцчшщъыьэюя-'];
const MAX_LENGTH = 40;

function Key({ sign, ...rest }) {
  return (
    <Touchable isRepeatable {...rest}>
      <Stack
        minWidth={44}
        minHeight={44}
        alignItems="center"
        justifyContent="center"
        borderRadius="$input"
        backgroundColor="$card"
      >
        <Text variant="large" lang="ru">
          {sign}
        </Text>
      </Stack>
    </Touchable>
  );
}

export function TypedAnswer({ given = '', isMarked, onAnswer }) {
  const { t } = useTranslation();
  const [showsKeys, setShowsKeys] = useState(false);
  const latin = latinLettersIn(given);
  const change = (text) => onAnswer(text.slice(0, MAX_LENGTH));
  return (
    <Stack gap="$sm">
      <TextField
        testID="typed-answer"
        label={t('exam.yourAnswer')}
        value={given}
        onChange={change}
        readOnly={isMarked}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        warning={latin.length > 0 ? t('exam.latinLetters', { letters: latin.join(', ') }) : undefined}
      />
      {showsKeys && !isMarked ? (
        <Row flexWrap="wrap" gap={3}>
          {LETTERS.map((letter) => (
            <Key key={letter} testID={`key-${letter}`} sign={letter} onPress={() => change(given + letter)} />
          ))}
          <Key sign="⌫" aria-label={t('common.delete')} onPress={() => change(given.slice(0, -1))} />
        </Row>
      ) : null}
      {showsKeys || isMarked ? null : (
        <PillButton
          testID="show-keys"
          variant="ghost"
          label={t('exam.russianKeys')}
          onPress={() => setShowsKeys(true)}
        />
      )}
    </Stack>
  );
}
