import { useEffect, useMemo, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { Concealed, Flash, Icon, PrivacyContext, Stack } from '../components/kit';
import { useLock } from '../hooks/lock/useLock';
import { LockScreen } from '../screens/lock/LockScreen';
import { forgetAddress } from './forgetAddress';

/** iOS shows its app switcher while the app is only `inactive`, so that hides the content too. */
function useAway(lock) {
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    // A window that Android closed behind a system screen is opened anew, with no event for the return.
    lock?.onForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') lock?.onBackground();
      if (state === 'active') lock?.onForeground();
      setAway(state !== 'active');
    });
    return () => subscription?.remove();
  }, [lock]);
  return isAway;
}

const Cover = (props) => <Stack style={StyleSheet.absoluteFill} backgroundColor="$page" {...props} />;

/** Covers the app while it is locked or in the background. What is under way beneath goes on. */
export function LockGate({ children }) {
  const { lock, isLocked } = useLock();
  const isAway = useAway(lock);
  const privacy = useMemo(() => ({ isLocked, isAway }), [isLocked, isAway]);
  // At launch there is no work to keep, so nothing is drawn before the PIN.
  const [hasOpened, setOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setOpened(true);
  // An account can be closed here before its navigator was ever drawn.
  useEffect(() => (lock ? forgetAddress : undefined), [lock]);

  return (
    <Stack flex={1} position="relative">
      <PrivacyContext value={privacy}>
        <Concealed when={isLocked}>
          {hasOpened ? children : null}
          <Flash />
        </Concealed>
      </PrivacyContext>
      {isLocked ? (
        <Cover>
          <ConfirmProvider>
            <LockScreen />
          </ConfirmProvider>
          <Flash isOverApp />
        </Cover>
      ) : null}
      {isAway && !isLocked ? (
        <Cover testID="privacy-cover" alignItems="center" justifyContent="center">
          <Icon name="shield" tone="brand" size={64} />
        </Cover>
      ) : null}
    </Stack>
  );
}
