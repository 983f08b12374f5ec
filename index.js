import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App, { launch } from './App';
import { startCrashReports } from './app/services/crashReports';
import { keepOffline } from './app/services/keepOffline';
import { loadFonts } from './app/theme/loadFonts';

loadFonts();
keepOffline();
startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
launch(() => registerRootComponent(App));
