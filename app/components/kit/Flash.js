import { useEffect, useRef } from 'react';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, fontFamilies } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { typeScale } from '../../theme/typeScale';
import { announce, LiveRegion } from './screenReader';
import { useIsPainted } from './useIsPainted';

const { fontSize, lineHeight } = typeScale.body;
const TEXT = { fontFamily: fontFamilies.regular, fontSize, lineHeight };
// Sliding in, a message would cross the header and catch a tap meant for Back.
const fadeIn = (opacity) => ({ opacity });
// A success has its result on the page, so it takes the title's room. Taps pass through it to Back.
const OVER_THE_TITLE = {
  statusBarHeight: 0,
  style: {
    marginTop: 2,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
};
const overApp = new Set();

/** Where messages appear. A dialog or the lock covers the app's own, so each has one for failures. */
export function Flash({ isOverApp }) {
  const { top } = useSafeAreaInsets();
  const flash = useRef(null);
  useEffect(() => {
    if (isOverApp) overApp.add(flash);
    return () => void overApp.delete(flash);
  }, [isOverApp]);
  // The library and its animations are not needed to show a screen.
  const isPainted = useIsPainted();
  if (!isPainted) return null;
  return (
    <LiveRegion>
      <FlashMessage
        ref={flash}
        canRegisterAsDefault={!isOverApp}
        position="top"
        floating
        transitionConfig={fadeIn}
        // Below the header, so that Back stays in reach.
        statusBarHeight={Math.max(top, CONTROL_HEIGHT)}
        titleStyle={TEXT}
      />
    </LiveRegion>
  );
}

export function showSuccess(message) {
  showMessage({ message, backgroundColor: palette.light.brand, ...OVER_THE_TITLE });
  announce(message);
}

/** News that a tap follows up. */
export function showNotice(message, onPress) {
  showMessage({ message, onPress, backgroundColor: palette.light.warning, duration: 8000 });
  announce(message);
}

/** Shown beneath an open dialog as well, in case that closes first. */
export function showFailure(message) {
  const failure = { message, backgroundColor: palette.light.danger, duration: 6000 };
  showMessage(failure);
  announce(message);
  overApp.forEach((flash) => flash.current?.showMessage(failure));
}
