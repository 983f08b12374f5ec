import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CHECKS } from '../../../domain/checks/index.js';
import { russianDay } from '../../../domain/russian/index.js';
import { Dialog, IconButton, PillButton, Row, Scroller, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useHandOver } from '../../hooks/useHandOver';
import { usePassText } from '../../hooks/usePassText';
import { russianBeside } from '../../i18n/russianBeside';

// The official forms are in Russian, and the worker has to find each value's box.
const CAPTIONS_RU = {
  surname: 'Фамилия',
  givenNames: 'Имя',
  patronymic: 'Отчество',
  birthDate: 'Дата рождения',
  passportNumber: 'Номер паспорта',
  passportIssueDate: 'Дата выдачи',
  patentSeries: 'Серия патента',
  patentNumber: 'Номер патента',
  patentBlank: 'Серия и номер бланка',
  region: 'Регион',
};

/** The state's own page for a check, and the values to put into it, written as its form wants them. */
export function OfficialPage({ kind, query, onClose }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const handOver = useHandOver();
  const [attempt, busy] = useAttempt();
  const { passText, isCopied } = usePassText();
  const [copied, setCopied] = useState(null);
  const writers = { birthDate: russianDay, passportIssueDate: russianDay, region: format.region };

  async function copy(name, text) {
    if ((await attempt(() => passText(text))) && isCopied) setCopied(name);
  }

  return (
    <Dialog title={t(`checks.kinds.${kind}`)} isCovered={busy} onClose={onClose}>
      <Scroller>
        <Stack testID="check-official" gap="$sm">
          <Text>{t('checks.officialHint')}</Text>
          {Object.entries(query).map(([name, value]) => {
            const [label, text] = [t(`checks.values.${name}`), writers[name]?.(value) ?? value];
            const captionRu = russianBeside(i18n, CAPTIONS_RU[name]);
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
                  testID={`check-copy-${name}`}
                  icon={copied === name ? 'check' : 'copy'}
                  label={t('checks.copy', { value: label })}
                  onPress={() => copy(name, text)}
                />
              </Row>
            );
          })}
          {CHECKS[kind].pages.map(({ name, url }, index) => (
            <PillButton
              key={url}
              testID={`check-open-${index}`}
              role="link"
              variant={index === 0 ? 'primary' : 'outline'}
              label={t('checks.open', { site: name })}
              onPress={() => attempt(() => handOver(() => Linking.openURL(url)))}
            />
          ))}
          <Text variant="caption" tone="muted">
            {t('checks.mayHaveMoved')}
          </Text>
        </Stack>
      </Scroller>
    </Dialog>
  );
}
