import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { CHECKS } from '../../../domain/checks/index.js';
import { russianDay } from '../../../domain/russian/index.js';
import { CopyList } from '../../components/CopyList';
import { Dialog, PillButton, Scroller, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { openOtherApp } from '../../utils/systemScreens';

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
export function OfficialPage({ kind, query, missing, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [attempt, busy] = useAttempt();
  const writers = { birthDate: russianDay, passportIssueDate: russianDay, region: format.region };
  const labelOf = ({ name }) => t(`checks.values.${name}`);
  const rows = Object.entries(query).map(([name, value]) => ({
    name,
    label: labelOf({ name }),
    labelRu: CAPTIONS_RU[name],
    text: writers[name]?.(value) ?? value,
  }));

  return (
    <Dialog title={t(`checks.kinds.${kind}`)} isCovered={busy} onClose={onClose}>
      <Scroller>
        <Stack testID="check-official" gap="$sm">
          <Text>{t('checks.officialHint')}</Text>
          <CopyList testID="check" {...{ rows, attempt }} />
          {missing.length > 0 ? (
            <Text tone="muted">{t('checks.alsoAsked', { values: missing.map(labelOf).join(', ') })}</Text>
          ) : null}
          {CHECKS[kind].pages.map(({ name, url }, index) => (
            <PillButton
              key={url}
              testID={`check-open-${index}`}
              role="link"
              variant={index === 0 ? 'primary' : 'outline'}
              label={t('checks.open', { site: name })}
              onPress={() => attempt(() => openOtherApp(() => Linking.openURL(url)))}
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
