import { openOtherApp } from '../../utils/systemScreens';

/**
 * Browsers let only a tap open a tab, so it is opened empty before the server is asked. If it is blocked
 * all the same, the payment's own screen has a button.
 */
export function reservePage() {
  const tab = window.open('', '_blank');
  if (tab) tab.opener = null;
  return {
    params: {},
    show: (url) => tab?.location.replace(new URL(url, window.location.origin)),
    abandon: () => tab?.close(),
  };
}

export function useGatewayPage(url) {
  return { open: () => openOtherApp(() => window.open(url, '_blank', 'noopener')), page: null };
}
