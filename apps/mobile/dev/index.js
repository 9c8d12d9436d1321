import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewPage } from './panel/PreviewPage';
import { startApp } from './preview/startApp';
import { readUrlOptions } from './preview/urlOptions';

const options = readUrlOptions();

// PreviewPage loads this entry point again, frameless, in an iframe. The iframe gives the app a
// viewport of its own, which its window dimensions and its modals then follow.
if (options.isFrameless) {
  startApp(options);
} else {
  registerRootComponent(() => <PreviewPage apiUrl={options.apiUrl} />);
}
