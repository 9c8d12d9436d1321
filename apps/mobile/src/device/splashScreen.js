import * as SplashScreen from 'expo-splash-screen';

/** Keeps the native splash screen visible until `hideSplashScreen()` is called. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hideSplashScreen: SplashScreen.hide };
}
