import { MS_PER_MINUTE } from '@nosenote/domain';
import { timeoutManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createServices } from '../../src/services/createServices';
import { API_URL, getServerTimeMs, setServerTime } from './testApi';
import { createTestTransport } from './testTransport';

const createdServices = [];

// react-query cannot cancel a backoff delay, whose timer would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterEach(async () => {
  await Promise.all(createdServices.splice(0).map(services => services.stopServices()));
});

/**
 * Creates a fake device that reaches this worker's API through `device.transport`. Its clock shows
 * the server's time. `deviceState` overrides fields of DEFAULT_DEVICE_STATE.
 */
export async function createTestDevice(deviceState) {
  const transport = createTestTransport();
  const device = createFakeDevice({
    apiUrl: API_URL,
    sendRequest: transport.sendRequest,
    platform: Platform.OS,
    clockOffsetMs: (await getServerTimeMs()) - Date.now(),
    ...deviceState,
  });
  return { ...device, transport };
}

/** Creates services that are stopped after the test. */
export function createTestServices(device) {
  const services = createServices(device);
  createdServices.push(services);
  return services;
}

/** Launches the services on `device` and waits for their first sync. */
export async function startTestServices(device) {
  const services = createTestServices(device);
  await services.startServices();
  await services.sync.waitUntilIdle();
  return services;
}

/** Returns a copy of the device as it is now, which the killed `services` cannot write to. */
export async function killServices(services) {
  const deviceState = services.device.controls.getState();
  await services.stopServices();
  return createTestDevice(deviceState);
}

/** Kills `services` and returns new ones, on a copy of the device that has no injected fault. */
export async function relaunchServices(services) {
  return startTestServices(await killServices(services));
}

/** Moves the app to the background and back, and waits for the sync that this starts. */
export async function resumeApp({ device, sync }) {
  device.controls.setState({ isAppActive: false });
  device.controls.setState({ isAppActive: true });
  await sync.waitUntilIdle();
}

/** Switches airplane mode and waits for the sync that a reconnect starts. */
export async function setAirplaneMode({ device, sync }, isAirplaneMode) {
  device.controls.setState({ isAirplaneMode });
  await sync.waitUntilIdle();
}

/** A plan received between the two changes would make the app measure a false clock offset. */
export function setClocks(device, instant) {
  return device.transport.holdRepliesDuring(async () => {
    await setServerTime(instant);
    device.controls.setNow(instant);
  });
}

/** Sets both clocks to `minutesAfter` the prompt's time, which delivers its notification. */
export function moveToPrompt(device, prompt, { minutesAfter = 1 } = {}) {
  return setClocks(device, Date.parse(prompt.scheduledAt) + minutesAfter * MS_PER_MINUTE);
}

/** Lists the scheduled notifications whose `data.type` is `type`, in time order. */
export function listScheduledNotifications(device, type = 'prompt') {
  return device.controls.getState().scheduledNotifications.filter(({ data }) => data.type === type);
}
