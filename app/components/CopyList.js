import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passText, TEXT_IS_COPIED } from '../utils/passText';
import { russianBeside } from '../i18n/russianBeside';
import { IconButton, Row, Stack, Text } from './kit';

/** `rows` of `{name, label, labelRu, text}` to copy into a Russian form. `attempt` is from useAttempt. */
export function CopyList({ rows, attempt, testID }) {
  const { t, i18n } = useTranslation();
  const [copied, setCopied] = useState(null);

  async function copy(name, text) {
    if ((await attempt(() => passText(text))) && TEXT_IS_COPIED) setCopied(name);
  }

  return rows.map(({ name, label, labelRu, text }) => {
    const captionRu = russianBeside(i18n, labelRu);
    return (
      <Row key={name}>
        <Stack flex={1}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          {captionRu ? (
            <Text variant="caption" tone="muted" lang="ru">
              {captionRu}
            </Text>
          ) : null}
          <Text variant="large" userSelect="text">
            {text}
          </Text>
        </Stack>
        <IconButton
          testID={`${testID}-copy-${name}`}
          icon={copied === name ? 'check' : 'copy'}
          label={t('checks.copy', { value: label })}
          onPress={() => copy(name, text)}
        />
      </Row>
    );
  });
}
