import { getApiUrl } from '../../../src/config/apiUrl';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  jest.restoreAllMocks();
});

test('names EXPO_PUBLIC_API_URL when it is missing', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL was not set');
});

test('removes a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.org/';

  expect(getApiUrl()).toBe('https://api.example.org');
});

test('accepts HTTP in a development build', () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';

  expect(getApiUrl()).toBe('http://localhost:3000');
});

test('rejects HTTP in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';

  expect(getApiUrl).toThrow('must use HTTPS');
});
