import { apiUrl } from '../apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  jest.restoreAllMocks();
});

test('a release build refuses plain HTTP, which a development build may use', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://backend.test';
  expect(apiUrl()).toBe('http://backend.test');
  jest.replaceProperty(global, '__DEV__', false);
  expect(apiUrl).toThrow('https://');
  process.env.EXPO_PUBLIC_API_URL = 'https://backend.test/';
  expect(apiUrl()).toBe('https://backend.test');
});
