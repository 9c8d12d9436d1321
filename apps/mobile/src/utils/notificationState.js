/** Reduces the result of `usePermissions` to 'on', 'off' or 'late'. `exactAlarms` is null on iOS. */
export function getNotificationState({ notifications, exactAlarms }) {
  if (notifications !== 'granted') return 'off';
  return exactAlarms === false ? 'late' : 'on';
}
