import * as Notifications from 'expo-notifications';
import { subscribeToTaps } from '../../../src/device/notificationTaps';

jest.mock('expo-notifications', () => require('../../support/expoNotificationsMock'));

const NOTIFICATION_DATA = { type: 'contact_reply', threadId: 'thread-1' };
const listener = jest.fn();
const subscription = { remove: jest.fn() };

function buildResponse(date = 1000) {
  return {
    notification: {
      date,
      request: { identifier: 'reply-1', content: { data: NOTIFICATION_DATA } },
    },
  };
}

function emitResponse(response) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
});

describe('after a launch by a tap', () => {
  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    subscribeToTaps(listener);
  });

  test('delivers that tap', () => {
    expect(listener).toHaveBeenCalledWith(NOTIFICATION_DATA);
  });

  test('ignores the event for the same tap', () => {
    emitResponse(buildResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('clears the last response', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test('delivers taps on two notifications that share an identifier', () => {
  subscribeToTaps(listener);

  emitResponse(buildResponse(1000));
  emitResponse(buildResponse(2000));

  expect(listener.mock.calls).toEqual([[NOTIFICATION_DATA], [NOTIFICATION_DATA]]);
});

test('removes the native subscription on unsubscribe', () => {
  const unsubscribe = subscribeToTaps(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
