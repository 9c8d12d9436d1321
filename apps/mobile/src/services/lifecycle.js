import { loadStores } from '../store/createStores';
import { startSyncTriggers } from './syncTriggers';

export function createLifecycle(services) {
  const { stores, api, i18n, notifications, sync, questionnaire, session } = services;
  let restoration = null;
  let isStarted = false;
  let stopSyncTriggers = null;

  async function restoreState() {
    await loadStores(stores);
    await i18n.changeLanguage(stores.preferences.getState().language);
    await notifications.configureChannels();
    await notifications.refreshPermissions();
    await session.restoreSession();
    questionnaire.discardStaleDraft();
    questionnaire.deleteOrphanPhotos();
    stores.runtime.setState({ isRestored: true });
  }

  /** Nothing runs after a failed read, because a write would then replace the unread queue. */
  function restoreStateOnce() {
    restoration ??= restoreState().catch(error => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  /** Resolves once the stored state is loaded, without waiting for the network. */
  async function startServices() {
    isStarted = true;
    await restoreStateOnce();
    if (isStarted) stopSyncTriggers ??= startSyncTriggers(services);
  }

  /** Removes all listeners and timers, and aborts the requests in progress. */
  async function stopServices() {
    isStarted = false;
    restoration = null;
    stopSyncTriggers?.();
    stopSyncTriggers = null;
    api.closeSession();
    await sync.waitUntilIdle();
  }

  /** The system may call this in a process without a React tree or a call to `startServices`. */
  async function runBackgroundSync() {
    await restoreStateOnce();
    questionnaire.discardStaleDraft();
    await sync.syncAll();
    await sync.waitUntilIdle();
  }

  return { startServices, stopServices, runBackgroundSync };
}
