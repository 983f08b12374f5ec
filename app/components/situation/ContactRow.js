import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { contactsFor } from '../../../domain/contacts.js';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useSituation } from '../../hooks/situation/useSituation';
import { PillButton, Stack, Text } from '../kit';

const spaced = (phone) => phone.replace(/^(\+7|8)(\d{3})(\d{3})(\d\d)(\d\d)$/, '$1 $2 $3-$4-$5');

export function ContactRow({ contact: { id, kind, nameRu, phone, url, addressText, sourceDate }, isBrief }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [attempt] = useAttempt();
  const open = (address) => () => attempt(() => Linking.openURL(address));
  return (
    <Stack testID={`contact-${id}`} gap="$xs">
      <Text variant="label">{t(`assistant.contacts.${kind}`)}</Text>
      <Text variant="caption" lang="ru" userSelect="text">
        {[nameRu, !isBrief && addressText].filter(Boolean).join('\n')}
      </Text>
      {isBrief ? null : (
        <Text variant="caption" tone="muted">
          {sourceDate
            ? t('path.places.source', { date: format.sourceDate(sourceDate) })
            : t('path.places.undated')}
        </Text>
      )}
      {phone ? (
        <PillButton
          testID={`call-${id}`}
          variant="outline"
          icon="phone"
          label={spaced(phone)}
          onPress={open(`tel:${phone}`)}
        />
      ) : null}
      {url && !phone ? (
        <PillButton variant="outline" label={t('assistant.website')} onPress={open(url)} />
      ) : null}
    </Stack>
  );
}

/** Goes wherever the app says "get help": who helps this worker with that `trouble`, and a number to tap. */
export function WhomToCall({ trouble }) {
  const contact = contactsFor(useSituation(), trouble).find(({ phone }) => phone);
  return contact ? <ContactRow contact={contact} isBrief /> : null;
}
