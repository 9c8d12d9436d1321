import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../../../src/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
}));

test.each([
  ['getItem', 'getItemAsync', ['key']],
  ['setItem', 'setItemAsync', ['key', 'value']],
  ['removeItem', 'deleteItemAsync', ['key']],
])('%s calls %s with access after the first unlock', async (methodName, functionName, args) => {
  await secureStorage[methodName](...args);

  expect(SecureStore[functionName]).toHaveBeenCalledWith(...args, {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
