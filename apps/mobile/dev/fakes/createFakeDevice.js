import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createFakeCamera } from './components/FakeCamera';
import { FakePager } from './components/FakePager';
import { FakeRemoteImage } from './components/FakeRemoteImage';
import { createFakeTimePicker } from './components/FakeTimePicker';
import { DEFAULT_DEVICE_STATE } from './defaultDeviceState';
import { createFakeHttpAdapter } from './fakeHttpAdapter';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePermission } from './fakePermission';
import { createFakePhotoFiles } from './fakePhotoFiles';
import { createFakePush } from './fakePush';
import { createFakeStorage } from './fakeStorage';
import { SAMPLE_PHOTO_URI } from './samplePhoto';

/**
 * Creates a `device` with the interface of src/device/, plus the `controls` that drive it.
 *
 * `sendRequest` is the axios adapter that reaches the API. The camera and the image picker return
 * `samplePhotoUri`, and `encodePhoto` converts such a URI to a JPEG data URI. Every other option
 * overrides a field of DEFAULT_DEVICE_STATE.
 */
export function createFakeDevice({
  apiUrl,
  sendRequest,
  samplePhotoUri = SAMPLE_PHOTO_URI,
  encodePhoto = async sourceUri => sourceUri,
  ...initialState
} = {}) {
  const store = createStore(
    subscribeWithSelector(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState }))
  );
  const { getState, setState, subscribe } = store;
  const clock = {
    getNowMs: () => Date.now() + getState().clockOffsetMs,
    getMonotonicMs: () => Date.now(),
    getTimeZone: () => getState().timeZone,
  };
  const notifications = createFakeNotifications(store, clock);
  const push = createFakePush(store);
  let backgroundTaskHandler = null;

  /** Sets the running clock to `instant`: a Date, an ISO 8601 string or epoch milliseconds. */
  function setNow(instant) {
    setState({ clockOffsetMs: new Date(instant).getTime() - Date.now() });
    notifications.controls.deliverDueNotifications();
  }

  async function pickImage() {
    return samplePhotoUri;
  }

  async function openSettings(pageName) {
    setState(state => ({ openedSettings: [...state.openedSettings, pageName] }));
  }

  return {
    apiUrl,
    httpAdapter: createFakeHttpAdapter(store, sendRequest),
    appInfo: {
      platform: getState().platform,
      osVersion: '16',
      model: 'Fake device',
      appVersion: '1.0.0',
    },
    createUuid: () => crypto.randomUUID(),
    getPreferredLanguages: () => getState().preferredLanguages,
    getRegionCode: () => getState().regionCode,
    clock,
    keyValueStorage: createFakeStorage(store, 'keyValueStorage'),
    secureStorage: createFakeStorage(store, 'secureStorage'),
    network: {
      getIsOnline: () => !getState().isAirplaneMode,
      subscribeToChanges: listener => subscribe(state => !state.isAirplaneMode, listener),
    },
    appState: {
      getIsActive: () => getState().isAppActive,
      subscribeToChanges: listener => subscribe(state => state.isAppActive, listener),
    },
    notifications: notifications.adapter,
    photoFiles: createFakePhotoFiles(store, encodePhoto),
    imagePicker: { pickFromLibrary: pickImage, captureWithCamera: pickImage },
    cameraPermission: createFakePermission(store, 'cameraPermission'),
    createPushChannel: push.createPushChannel,
    backgroundTask: {
      async registerHandler(handler) {
        backgroundTaskHandler = handler;
      },
    },
    systemSettings: {
      openAppSettings: () => openSettings('app'),
      openExactAlarmSettings: () => openSettings('exactAlarms'),
      openBatterySettings: () => openSettings('battery'),
    },
    splashScreen: { hideSplashScreen: () => setState({ isSplashScreenVisible: false }) },
    components: {
      Pager: FakePager,
      Camera: createFakeCamera(store, samplePhotoUri),
      TimePicker: createFakeTimePicker(store),
      RemoteImage: FakeRemoteImage,
    },
    controls: {
      ...store,
      ...notifications.controls,
      ...push.controls,
      setNow,
      advanceClock: durationMs => setNow(clock.getNowMs() + durationMs),
      runBackgroundTask: () => backgroundTaskHandler(),
    },
  };
}
