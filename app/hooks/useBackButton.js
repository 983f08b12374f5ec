import { useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back for as long as there is an `onBack`. It is for screens outside the navigator. */
export function useBackButton(onBack) {
  const latest = useRef(onBack);
  latest.current = onBack;
  const isTaken = Boolean(onBack);

  useEffect(() => {
    if (!isTaken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current();
      return true;
    });
    return () => subscription.remove();
  }, [isTaken]);
}
