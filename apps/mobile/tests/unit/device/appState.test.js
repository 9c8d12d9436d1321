import { AppState } from 'react-native';
import { appState } from '../../../src/device/appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('the state %s makes getIsActive return %s', (state, expectedIsActive) => {
  AppState.currentState = state;

  expect(appState.getIsActive()).toBe(expectedIsActive);
});

test.each([
  ['a permission dialog', ['inactive', 'active'], []],
  ['a switch to another app', ['inactive', 'background', 'active'], [false, true]],
])('%s, with the states %j, reaches a subscriber as %j', (_description, states, expectedValues) => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appState.subscribeToChanges(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  states.forEach(state => handleChange(state));

  expect(listener.mock.calls.flat()).toEqual(expectedValues);
});
