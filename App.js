import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { apiUrl } from './app/config/apiUrl';
import { AppRoot } from './app/navigation/AppRoot';
import { DemoBanner } from './app/navigation/DemoBanner';
import { LockGate } from './app/navigation/LockGate';
import { PhoneColumn } from './app/navigation/PhoneColumn';
import { Startup } from './app/navigation/Startup';
import { createServices } from './app/services/createServices';
import { ThemeNameContext } from './app/theme/useColors';
import { onceSuccessfully } from './app/utils/onceSuccessfully';
import tamaguiConfig from './tamagui.config';

// Android can close the app's window and keep its JavaScript running. A second set of services would write
// to the store beside the first, and spend its refresh token.
const openConfiguredServices = onceSuccessfully(async () => createServices({ apiUrl: apiUrl() }));

export default function App({ openServices = openConfiguredServices }) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <ThemeNameContext value={themeName}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <PhoneColumn>
            <Startup openServices={openServices}>
              <DemoBanner />
              <LockGate>
                <AppRoot />
              </LockGate>
            </Startup>
          </PhoneColumn>
        </SafeAreaProvider>
      </ThemeNameContext>
    </TamaguiProvider>
  );
}
