import { focusManager, onlineManager } from '@tanstack/react-query';
import { startForegroundTimers } from './foregroundTimers';
import { subscribeToPush } from './pushSubscription';

/** Returns an idempotent on/off setter for a task whose `startTask` returns its stop function. */
function createTaskToggle(startTask) {
  let stopTask = null;
  return isEnabled => {
    if (isEnabled) {
      stopTask ??= startTask();
      return;
    }
    stopTask?.();
    stopTask = null;
  };
}

/**
 * Syncs now, on foreground and on reconnect, and runs the timers and the push channel while the app
 * is in the foreground. Returns a function that stops all of it.
 */
export function startSyncTriggers(services) {
  const { device, stores, clock, queryClient, sync } = services;
  const setTimersEnabled = createTaskToggle(() => startForegroundTimers(services));
  const setPushEnabled = createTaskToggle(() => subscribeToPush(services));

  function updateForegroundTasks() {
    const isActive = device.appState.getIsActive();
    setTimersEnabled(isActive);
    const isSignedIn = stores.session.getState().participant !== null;
    setPushEnabled(isActive && isSignedIn && !stores.runtime.getState().isOffline);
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
    updateForegroundTasks();
    if (!wasOffline || stores.runtime.getState().isOffline) return;
    stores.runtime.setState({ syncError: null });
    sync.syncAll();
  }

  function handleAppStateChange(isActive) {
    // A participant corrects the clock in the system settings, between two of these events.
    clock.detectCorrection();
    focusManager.setFocused(isActive);
    updateForegroundTasks();
    if (isActive) sync.syncAll();
  }

  updateNetworkState();
  focusManager.setFocused(device.appState.getIsActive());
  queryClient.mount();
  const cleanups = [
    device.network.subscribeToChanges(handleNetworkChange),
    device.appState.subscribeToChanges(handleAppStateChange),
    stores.session.subscribe(updateForegroundTasks),
    () => setTimersEnabled(false),
    () => setPushEnabled(false),
    () => queryClient.unmount(),
  ];
  updateForegroundTasks();
  sync.syncAll();

  return () => cleanups.forEach(cleanUp => cleanUp());
}
