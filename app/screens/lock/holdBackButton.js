import { BackHandler } from 'react-native';

/** Android's Back leaves the app, instead of closing the screens under the lock. Returns the undo. */
export function holdBackButton() {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}
