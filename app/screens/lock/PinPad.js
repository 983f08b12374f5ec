import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { useDigitKeys } from './useDigitKeys';

const PLACES = [0, 1, 2, 3];
const DIGIT_ROWS = ['123', '456', '789'];

function Key({ name, children, ...rest }) {
  return (
    <Touchable isRepeatable testID={`pin-${name}`} style={styles.key} {...rest}>
      <Stack
        minHeight={56}
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor={children ? undefined : '$card'}
      >
        {children ?? (
          <Text variant="title" role={undefined}>
            {name}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

function Dots({ filled }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('lock.typed', { number: filled, total: PLACES.length })}
      justifyContent="center"
      gap="$md"
    >
      {PLACES.map((place) => (
        <Stack
          key={place}
          width={18}
          height={18}
          borderRadius={9}
          borderWidth={2}
          borderColor={place < filled ? '$brand' : '$outline'}
          backgroundColor={place < filled ? '$brand' : 'transparent'}
        />
      ))}
    </Row>
  );
}

/** Takes four digits, waits for `onComplete(pin)`, and empties itself. */
export function PinPad({ title, problem, disabled, onComplete }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isFull = typed.length === PLACES.length;

  async function onDigit(digit) {
    if (disabled || isFull) return;
    const pin = typed + digit;
    setTyped(pin);
    if (pin.length < PLACES.length) return;
    await onComplete(pin);
    setTyped('');
  }

  const onErase = () => isFull || setTyped(typed.slice(0, -1));
  useDigitKeys({ onDigit, onErase });

  const digitKey = (digit) => (
    <Key key={digit} name={digit} disabled={disabled || isFull} onPress={() => onDigit(digit)} />
  );
  return (
    <Stack gap={12} width="100%" maxWidth={320} alignSelf="center">
      <Text testID="pin-title" level={1} variant="heading" textAlign="center">
        {title}
      </Text>
      <Dots filled={typed.length} />
      <Text
        testID="pin-problem"
        role={disabled ? 'timer' : 'alert'}
        tone="danger"
        textAlign="center"
        minHeight={46}
      >
        {typed ? '' : problem}
      </Text>
      <Stack gap="$sm">
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits} gap="$sm">
            {[...digits].map(digitKey)}
          </Row>
        ))}
        <Row gap="$sm">
          <Stack style={styles.key} />
          {digitKey('0')}
          <Key name="erase" aria-label={t('lock.erase')} disabled={!typed || isFull} onPress={onErase}>
            <Icon name="erase" size={28} />
          </Key>
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ key: { flex: 1 } });
