import * as Notifications from 'expo-notifications';

/** Calls `listener` with the data of each tapped notification, the one that launched the app first. */
export function subscribeToTaps(listener) {
  let lastTapKey = null;

  // The launching tap can arrive both as the last response and as an event.
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    listener(notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) handleResponse(lastResponse);
  return () => subscription.remove();
}
