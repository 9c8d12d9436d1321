/** The state of a fake device. It is plain JSON, so it can be copied and persisted. */
export const DEFAULT_DEVICE_STATE = {
  platform: 'ios',
  preferredLanguages: ['en'],
  regionCode: 'US',
  timeZone: 'UTC',
  /** The device clock minus the host clock. */
  clockOffsetMs: 0,
  isAirplaneMode: false,
  isAppActive: true,
  isSplashScreenVisible: true,

  notificationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  /** The participant's choice in the next permission dialog: 'granted' or 'denied'. */
  permissionDialogResult: 'granted',
  exactAlarmsAllowed: true,
  /** The system settings pages opened so far: 'app', 'exactAlarms' or 'battery'. */
  openedSettings: [],

  scheduledNotifications: [],
  presentedNotifications: [],
  coldStartTapData: null,

  keyValueStorage: {},
  secureStorage: {},
  photoFiles: {},
  documentDirectory: 'file:///documents/',
  /** The operations that throw, by storage name: `{ secureStorage: ['read', 'write'] }`. */
  storageFailures: {},

  /** The stage at which the camera fails: null, 'mount' or 'capture'. */
  cameraFailure: null,
};
