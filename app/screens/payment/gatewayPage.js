import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { bankAppAddresses, isCertificateError } from '../../../domain/payments/gatewayLinks.js';
import { Notice, PillButton, Stack } from '../../components/kit';
import { apiUrl } from '../../config/apiUrl';
import { useAttempt } from '../../hooks/useAttempt';
import { openOtherApp } from '../../utils/systemScreens';
import { AboveKeyboard } from '../../templates/AboveKeyboard';
import { codedError } from '../../utils/codedError';

const WEB_ADDRESS = /^(https?|about|data|blob):/i;

async function openFirst([address, ...others]) {
  if (!address) throw codedError('bankAppNotOpened');
  return Linking.openURL(address).catch(() => openFirst(others));
}

/** A phone needs nothing ahead of time: `params` make the payment's own screen open the page. */
export const reservePage = () => ({ params: { openPage: true }, show() {}, abandon() {} });

function GatewayPage({ url, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [attempt] = useAttempt();
  // The system may kill the page while the worker fetches a code from their bank's app. It then stays blank.
  const [loads, setLoads] = useState(0);
  const reload = () => setLoads(loads + 1);
  // Android reports a frame's or a redirect's certificate apart from the page's own.
  const [isPartUntrusted, setPartUntrusted] = useState(false);
  const uri = url.startsWith('/') ? apiUrl() + url : url;

  // The web view's own way first asks `canOpenURL`, which says no to any app that the manifest doesn't list.
  function staysInPage({ url: target }) {
    if (WEB_ADDRESS.test(target)) return true;
    attempt(() => openOtherApp(() => openFirst(bankAppAddresses(target))));
    return false;
  }

  const browserOffer = (reason) => (
    <Notice testID={`payment-${reason}`} tone="warning" text={t(`payment.${reason}`)}>
      <PillButton
        testID="payment-page-browser"
        variant="outline"
        label={t('payment.openInBrowser')}
        onPress={() => attempt(() => openOtherApp(() => Linking.openURL(uri)))}
      />
    </Notice>
  );
  const failure = (_, code, description) => (
    <Stack position="absolute" inset={0} padding="$md" backgroundColor="$page">
      {browserOffer(isCertificateError(code, description) ? 'pageUntrusted' : 'pageFailed')}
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
        onLoadSubResourceError={() => setPartUntrusted(true)}
        source={{ uri }}
      />
      <Stack backgroundColor="$card" padding="$sm" paddingBottom={insets.bottom + 8}>
        {isPartUntrusted ? browserOffer('pageUntrusted') : null}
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
