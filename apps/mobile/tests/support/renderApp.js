import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../src/App';
import { createTestServices } from './testDevice';

// The real provider renders nothing until the native view reports its insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

const WINDOW_SIZE_POINTS = { width: 390, height: 844, scale: 3 };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

configure({ asyncUtilTimeout: 30_000 });

// Real replies and timers update the app at any time, so act() cannot wrap every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Launches the app on a fake device, waits for its first screen and returns its services. */
export async function renderApp(device, { fontScale = 1 } = {}) {
  const dimensions = { ...WINDOW_SIZE_POINTS, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
  device.controls.setState({ isSplashScreenVisible: true });

  const services = createTestServices(device);
  render(<App services={services} />);
  await waitFor(() => expect(device.controls.getState().isSplashScreenVisible).toBe(false));
  return services;
}

/** Force-quits the app. The device keeps what was stored. */
export async function quitApp(services) {
  screen.unmount();
  await services.stopServices();
}

export async function restartApp(services) {
  await quitApp(services);
  return renderApp(services.device);
}

/** Waits until a control with `role` and `name` is on the screen and enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function findTab(name) {
  return screen.findByRole(TAB_ROLE, { name });
}

export function pressTab(name) {
  return pressControl(TAB_ROLE, name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}
