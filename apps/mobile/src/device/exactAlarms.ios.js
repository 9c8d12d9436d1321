// iOS has no exact-alarm permission, so package.json does not link react-native-permissions there.

export async function canScheduleExactAlarms() {
  return null;
}

export async function openExactAlarmSettings() {
  throw new Error('openExactAlarmSettings is not available on iOS');
}
