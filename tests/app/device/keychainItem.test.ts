import { createKeychainItem } from '../../../frontend/src/infrastructure/identity/keychainItem';
import { keychainItems } from './keychainMock';

jest.mock('react-native-keychain', () => jest.requireActual('./keychainMock'));

const CREDENTIALS = { userId: 'user', accessToken: 'a', refreshToken: 'r' };
const item = createKeychainItem('credentials');

beforeEach(async () => {
  keychainItems.clear();
  await item.save(CREDENTIALS);
});

test('loads a saved value after a relaunch', async () => {
  expect(await createKeychainItem('credentials').load()).toEqual(CREDENTIALS);
});

test('loads null after it is cleared', async () => {
  await item.clear();

  expect(await item.load()).toBeNull();
});

test('is unaffected by clearing another item', async () => {
  await createKeychainItem('appleName').clear();

  expect(await item.load()).toEqual(CREDENTIALS);
});

test('is excluded from a restore to another phone', () => {
  const [storedItem] = keychainItems.values();

  expect(storedItem.accessible).toMatch(/ThisDeviceOnly$/);
});
