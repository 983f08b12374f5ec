import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import notifications from './notificationsMock';
import { resetPaperReader } from './paperReaderMock';
import { resetPrinting } from './printingMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-notifications', () => ({ __esModule: true, ...require('./notificationsMock').default }));
jest.mock('expo-print', () => require('./printingMock').print);
jest.mock('expo-sharing', () => require('./printingMock').sharing);
jest.mock('expo-file-system/legacy', () => require('./printingMock').legacyFiles);
jest.mock('../utils/readBundled', () => ({ readBundled: async () => 'AAEAAA==' }));
jest.mock('../services/recognition/paperReader', () => require('./paperReaderMock'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-sqlite', () => require('./sqliteOnNode'));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  // The real library's rule.
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  };
  return {
    getItemAsync: async (key) => items.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void items.set(checked(key), value),
    deleteItemAsync: async (key) => void items.delete(checked(key)),
    clear: () => items.clear(),
    // As in SecureStoreModule.kt, an entry that the Keystore can't decrypt is deleted, and reads as null.
    failKeystore: (keys = [...items.keys()]) => keys.forEach((key) => items.delete(key)),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// Each test gets a new phone.
beforeEach(async () => {
  await AsyncStorage.clear();
  jest.requireMock('expo-secure-store').clear();
  jest.requireMock('expo-sqlite').forgetDatabases();
  notifications.phone.reset();
  resetPaperReader();
  resetPrinting();
});

// A test is never idle, so it loads only the screens that it opens.
globalThis.requestIdleCallback = () => {};

// React Native's mock has text at 200%.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
