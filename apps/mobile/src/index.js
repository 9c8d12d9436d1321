import { registerRootComponent } from 'expo';
import { I18nManager } from 'react-native';
import { App } from './App';
import { getApiUrl } from './config/apiUrl';
import { createDevice } from './device/createDevice';
import { createServices } from './services/createServices';

// The app mirrors itself with the `direction` style, because a native change needs a restart.
I18nManager.allowRTL(false);

const device = createDevice(getApiUrl());
const services = createServices(device);

// The system can launch the app for the background task alone, without mounting a component.
device.backgroundTask.registerHandler(services.runBackgroundSync);

registerRootComponent(() => <App services={services} />);
