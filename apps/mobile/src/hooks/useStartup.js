import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { fontAssets } from '../../styles/typography';
import { useServices } from '../context/ServicesContext';

/**
 * Loads the fonts and starts the services, then hides the splash screen and returns true. A failure
 * is thrown to the nearest error boundary.
 */
export function useStartup() {
  const services = useServices();
  const { mutate: startApp, isSuccess } = useMutation({
    mutationFn: () =>
      Promise.all([services.startServices(), loadAsync({ ...fontAssets, ...Ionicons.font })]),
    throwOnError: true,
  });

  useEffect(() => {
    startApp();
  }, [startApp]);

  useEffect(() => {
    if (isSuccess) services.device.splashScreen.hideSplashScreen();
  }, [isSuccess, services]);

  return isSuccess;
}
