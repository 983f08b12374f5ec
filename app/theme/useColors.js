import { useColorScheme } from 'react-native';
import { palette } from './palette';

export function useThemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors() {
  return palette[useThemeName()];
}
