import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Empties a form's `password` when the app is left, since whoever opens it next could show or submit it. */
export function useForgettingPassword({ setValue }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setValue('password', '');
    });
    return () => subscription?.remove();
  }, [setValue]);
}
