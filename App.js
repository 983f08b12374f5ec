import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from './app/navigation/AppRoot';
import { DemoBanner } from './app/navigation/DemoBanner';
import { openConfiguredServices } from './app/navigation/launch';
import { LockGate } from './app/navigation/LockGate';
import { PhoneColumn } from './app/navigation/PhoneColumn';
import { Startup } from './app/navigation/Startup';
import { ThemeNameContext } from './app/theme/useColors';
import tamaguiConfig from './tamagui.config';

export { launch } from './app/navigation/launch';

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
