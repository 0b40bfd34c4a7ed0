import { Platform } from 'react-native';
import { readBuildConfig } from './buildConfig';

const IOS_VARIABLE = 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID';
const ANDROID_VARIABLE = 'EXPO_PUBLIC_APPLE_SERVICES_ID';

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_PREMIUM_PRODUCT_ID: 'premium_monthly',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    [IOS_VARIABLE]: 'ios.apps.googleusercontent.com',
    [ANDROID_VARIABLE]: 'app.readingfocus.web',
  });
});

afterEach(() => jest.restoreAllMocks());

test('removes spaces and a trailing slash from the API address', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: ' http://192.168.1.5:3001/api/ ',
  });

  expect(readBuildConfig().apiUrl).toBe('http://192.168.1.5:3001/api');
});

test('refuses a plain HTTP address in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: 'http://api.example.com' });

  expect(readBuildConfig).toThrow('must be an https URL in a release build');
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'localhost:3001'],
  ['EXPO_PUBLIC_PREMIUM_PRODUCT_ID', ''],
  ['EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', 'com.googleusercontent.apps.web'],
])('names %s when its value is "%s"', (name, value) => {
  process.env[name] = value;

  expect(readBuildConfig).toThrow(`${name} ("${value}") must`);
});

test('requires the variable of the current platform', () => {
  const name = Platform.select({
    ios: IOS_VARIABLE,
    android: ANDROID_VARIABLE,
  });
  delete process.env[name];

  expect(readBuildConfig).toThrow(name);
});

test('does not require the variable of the other platform', () => {
  const name = Platform.select({
    ios: ANDROID_VARIABLE,
    android: IOS_VARIABLE,
  });
  delete process.env[name];

  expect(readBuildConfig).not.toThrow();
});
