import { getTextDirection } from '@nosenote/domain';
import { registerRootComponent } from 'expo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { createPreviewDevice } from './createPreviewDevice';
import { createPreviewHandle } from './createPreviewHandle';
import { createDevApi } from './devApi';
import { simulateNativeLayout } from './nativeLayout';

/** react-native-web resolves start and end styles from the `dir` prop, not from `direction`. */
function PreviewApp({ services }) {
  const { i18n } = useTranslation(undefined, { i18n: services.i18n });
  return (
    <View dir={getTextDirection(i18n.language)} style={StyleSheet.absoluteFill}>
      <App services={services} />
    </View>
  );
}

async function copyServerClock(devApi, device) {
  try {
    const { now } = await devApi.getClock();
    device.controls.setNow(now);
  } catch (error) {
    console.warn(`The device keeps its own clock, because GET /dev/clock failed: ${error.message}`);
  }
}

export async function startApp(options) {
  const devApi = createDevApi(options.apiUrl);
  const device = createPreviewDevice(options);
  await copyServerClock(devApi, device);
  const services = createServices(device);
  await device.backgroundTask.registerHandler(services.runBackgroundSync);

  simulateNativeLayout(options);
  registerRootComponent(() => <PreviewApp services={services} />);
  window.nosenote = createPreviewHandle({ services, devApi });
  window.parent.dispatchEvent(new CustomEvent('appstart', { detail: window.nosenote }));
}
