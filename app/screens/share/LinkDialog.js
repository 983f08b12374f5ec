import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { Dialog, PillButton, Scroller, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { passText, TEXT_IS_COPIED } from '../../utils/passText';

export function LinkDialog({ share: { url, expiresAt }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [attempt, busy] = useAttempt();
  return (
    <Dialog title={t('share.ready')} isCovered={busy} onClose={onClose}>
      <Scroller>
        <Stack gap="$sm" alignItems="center">
          <Stack testID="share-qr" accessible role="img" aria-label={t('share.qrCode')}>
            <QRCode value={url} size={240} quietZone={24} />
          </Stack>
          <Text testID="share-url" variant="caption" textAlign="center" userSelect="text" maxWidth="100%">
            {url}
          </Text>
          <Text tone="muted" textAlign="center">
            {t('share.until', { time: format.minute(expiresAt) })}
          </Text>
        </Stack>
      </Scroller>
      <PillButton
        testID="share-pass"
        label={t(TEXT_IS_COPIED ? 'share.copy' : 'share.send')}
        onPress={() => attempt(() => passText(url), TEXT_IS_COPIED && t('share.copied'))}
      />
    </Dialog>
  );
}
