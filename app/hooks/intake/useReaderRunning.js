import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIntake } from './useIntake';

/** Has the reader ready for as long as this screen is in front. */
export function useReaderRunning() {
  const intake = useIntake();
  useFocusEffect(useCallback(() => intake?.holdReader(), [intake]));
}
