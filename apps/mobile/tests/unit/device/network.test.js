import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../../src/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

let network;
let configuration;
let emitState;

beforeEach(() => {
  network = createNetwork('https://api.example.org');
  [configuration] = NetInfo.configure.mock.lastCall;
  [emitState] = NetInfo.addEventListener.mock.lastCall;
});

test('probes /health once a minute on both platforms', () => {
  expect(configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.org/health',
    reachabilityLongTimeout: 60_000,
    useNativeReachability: false,
  });
});

test('probes an unreachable API twice a minute', () => {
  expect(configuration.reachabilityShortTimeout).toBe(30_000);
});

test.each([
  [204, true],
  [200, false],
  [503, false],
])('maps the probe status %i to reachable: %s', async (status, expectedResult) => {
  expect(await configuration.reachabilityTest({ status })).toBe(expectedResult);
});

test.each([
  [true, true],
  [false, false],
  [undefined, null],
])('maps isInternetReachable %s to %s', (isInternetReachable, expectedValue) => {
  emitState({ isInternetReachable });

  expect(network.getIsOnline()).toBe(expectedValue);
});

test('lets a successful probe override isInternetReachable', async () => {
  emitState({ isInternetReachable: false });

  await configuration.reachabilityTest({ status: 204 });

  expect(network.getIsOnline()).toBe(true);
});

test('notifies a subscriber once per change', () => {
  const listener = jest.fn();
  network.subscribeToChanges(listener);

  emitState({ isInternetReachable: false });
  emitState({ isInternetReachable: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
