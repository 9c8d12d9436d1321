import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createDevice } from '../../../src/device/createDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-device', () => ({ manufacturer: 'Acme', modelName: 'A1', osVersion: '15' }));
jest.mock('expo-notifications', () => require('../../support/expoNotificationsMock'));
jest.mock('expo-splash-screen');

function listFunctionPaths(object, prefix = '') {
  return Object.entries(object).flatMap(([key, value]) => {
    if (typeof value === 'function') return [prefix + key];
    return typeof value === 'object' ? listFunctionPaths(value, `${prefix}${key}.`) : [];
  });
}

const device = createDevice('https://api.example.org');

test('implements every function of the fake device', () => {
  const { controls, httpAdapter, ...fakeDevice } = createFakeDevice();

  expect(listFunctionPaths(device)).toEqual(expect.arrayContaining(listFunctionPaths(fakeDevice)));
});

test('provides appInfo for the device report', () => {
  expect(device.appInfo).toEqual({
    platform: Platform.OS,
    osVersion: '15',
    model: 'Acme A1',
    appVersion: '1.2.3',
  });
});

test('keeps the splash screen visible', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});
