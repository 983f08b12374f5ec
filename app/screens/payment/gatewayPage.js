import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { Notice, PillButton, Stack } from '../../components/kit';
import { apiUrl } from '../../config/apiUrl';
import { useAttempt } from '../../hooks/useAttempt';
import { useHandOver } from '../../hooks/useHandOver';
import { AboveKeyboard } from '../../templates/AboveKeyboard';

const WEB_ADDRESS = /^(https?|about|data|blob):/i;
const INSIDE_THE_PHONE = /^(file|content|javascript):/i;

/** A phone needs nothing ahead of time: `params` make the payment's own screen open the page. */
export const reservePage = () => ({ params: { openPage: true }, show() {}, abandon() {} });

function GatewayPage({ url, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [attempt] = useAttempt();
  const handOver = useHandOver();
  // The system may kill the page while the worker fetches a code from their bank's app. It then stays blank.
  const [loads, setLoads] = useState(0);
  const reload = () => setLoads(loads + 1);

  // The web view's own way first asks `canOpenURL`, which says no to any app that the manifest doesn't list.
  function staysInPage({ url: target }) {
    if (WEB_ADDRESS.test(target)) return true;
    if (!INSIDE_THE_PHONE.test(target)) attempt(() => handOver(() => Linking.openURL(target)));
    return false;
  }

  const failure = () => (
    <Stack position="absolute" inset={0} padding="$md" backgroundColor="$page">
      <Notice tone="warning" text={t('payment.pageFailed')} />
    </Stack>
  );
  return (
    <AboveKeyboard>
      {/* Incognito, because phones are shared and the page may remember a card. */}
      <WebView
        key={loads}
        testID="payment-page"
        incognito
        startInLoadingState
        renderError={failure}
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={staysInPage}
        onRenderProcessGone={reload}
        onContentProcessDidTerminate={reload}
        source={{ uri: url.startsWith('/') ? apiUrl() + url : url }}
      />
      <Stack backgroundColor="$card" padding="$sm" paddingBottom={insets.bottom + 8}>
        <PillButton testID="payment-page-close" variant="ghost" label={t('common.close')} onPress={onClose} />
      </Stack>
    </AboveKeyboard>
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
