import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { Notice, PillButton, Stack } from '../../components/kit';
import { apiUrl } from '../../config/apiUrl';

/** A phone needs nothing ahead of time: `params` make the payment's own screen open the page. */
export const reservePage = () => ({ params: { openPage: true }, show() {}, abandon() {} });

function GatewayPage({ url, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const failure = () => (
    <Stack position="absolute" inset={0} padding="$md" backgroundColor="$page">
      <Notice tone="warning" text={t('payment.pageFailed')} />
    </Stack>
  );
  return (
    <Stack flex={1}>
      {/* Incognito, because phones are shared and the page may remember a card. */}
      <WebView
        testID="payment-page"
        incognito
        startInLoadingState
        renderError={failure}
        source={{ uri: url.startsWith('/') ? apiUrl() + url : url }}
      />
      <Stack backgroundColor="$card" padding="$sm" paddingBottom={insets.bottom + 8}>
        <PillButton testID="payment-page-close" variant="ghost" label={t('common.close')} onPress={onClose} />
      </Stack>
    </Stack>
  );
}

/** `page` takes the screen's place while it is open, and goes when the payment no longer has a `url`. */
export function useGatewayPage(url, startsOpen) {
  const [isOpen, setOpen] = useState(Boolean(startsOpen));
  return {
    open: () => setOpen(true),
    page: isOpen && url ? <GatewayPage url={url} onClose={() => setOpen(false)} /> : null,
  };
}
