import axios from 'axios';
import { Camera } from '../../src/device/Camera';
import { resizePhoto } from '../../src/device/resizePhoto';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { AuthorizedImage } from './AuthorizedImage';
import { createPreviewPushChannel } from './previewPushChannel';
import { SAMPLE_PHOTO_SVG_URI } from './samplePhotoSvg';

const STORAGE_KEY = 'nosenote-preview-device';
const DELIVERY_INTERVAL_MS = 500;

async function encodePhoto(sourceUri) {
  const response = await fetch(await resizePhoto(sourceUri));
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Creates a fake device whose state is kept in localStorage, so a page reload is an app restart. */
export function createPreviewDevice({ apiUrl, platform, language, hasWebcam }) {
  const device = createFakeDevice({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
    apiUrl,
    platform,
    preferredLanguages: [language],
    isAppActive: true,
    isSplashScreenVisible: true,
    sendRequest: axios.getAdapter('xhr'),
    samplePhotoUri: SAMPLE_PHOTO_SVG_URI,
    encodePhoto,
  });
  device.controls.subscribe(state => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  setInterval(device.controls.deliverDueNotifications, DELIVERY_INTERVAL_MS);

  return {
    ...device,
    createPushChannel: options => createPreviewPushChannel(device, options),
    components: {
      ...device.components,
      Camera: hasWebcam ? Camera : device.components.Camera,
      RemoteImage: AuthorizedImage,
    },
  };
}
