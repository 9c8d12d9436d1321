import { focusManager, onlineManager } from '@tanstack/react-query';
import { startForegroundTimers } from './foregroundTimers';
import { subscribeToPush } from './pushSubscription';

/**
 * Syncs now, on foreground and on reconnect, and runs the push channel and the timers while a
 * participant is signed in with the app in the foreground. Returns a function that stops all of it.
 */
export function startSyncTriggers(services) {
  const { device, stores, queryClient, sync } = services;
  let foregroundCleanups = [];

  function stopForegroundTasks() {
    foregroundCleanups.forEach(cleanUp => cleanUp());
    foregroundCleanups = [];
  }

  function updateForegroundTasks() {
    const shouldRun = device.appState.getIsActive() && stores.session.getState().participant;
    if (!shouldRun) {
      stopForegroundTasks();
    } else if (foregroundCleanups.length === 0) {
      foregroundCleanups = [startForegroundTimers(services), subscribeToPush(services)];
    }
  }

  function updateNetworkState() {
    // `null` means that reachability is not known yet.
    const isOffline = device.network.getIsOnline() === false;
    stores.runtime.setState({ isOffline });
    onlineManager.setOnline(!isOffline);
  }

  function handleNetworkChange() {
    const wasOffline = stores.runtime.getState().isOffline;
    updateNetworkState();
    if (!wasOffline || stores.runtime.getState().isOffline) return;
    stores.runtime.setState({ syncError: null });
    sync.syncAll();
  }

  function handleAppStateChange(isActive) {
    focusManager.setFocused(isActive);
    updateForegroundTasks();
    if (isActive) sync.syncAll();
  }

  updateNetworkState();
  focusManager.setFocused(device.appState.getIsActive());
  queryClient.mount();
  const cleanups = [
    device.network.subscribe(handleNetworkChange),
    device.appState.subscribe(handleAppStateChange),
    stores.session.subscribe(updateForegroundTasks),
    stopForegroundTasks,
    () => queryClient.unmount(),
  ];
  updateForegroundTasks();
  sync.syncAll();

  return () => cleanups.forEach(cleanUp => cleanUp());
}
