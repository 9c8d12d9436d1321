import { AppState } from 'react-native';
import { appState } from '../../../src/device/appState';

describe.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the state %s', (state, expectedIsActive) => {
  test(`makes getIsActive return ${expectedIsActive}`, () => {
    AppState.currentState = state;

    expect(appState.getIsActive()).toBe(expectedIsActive);
  });

  test(`reaches a subscriber as ${expectedIsActive}`, () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange(state);

    expect(listener).toHaveBeenCalledWith(expectedIsActive);
  });
});
