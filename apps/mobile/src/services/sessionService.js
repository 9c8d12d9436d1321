import { resetParticipantStores } from '../store/createStores';
import { createCredentials } from '../store/credentials';
import { listPendingItems, removeQueueItems } from '../store/responseQueue';
import { listPendingWithdrawals, removeWithdrawals } from '../store/withdrawalQueue';
import { ignoreOperationalError } from './errors';
import { getParticipant } from './studyState';

export function createSessionService(dependencies) {
  const { device, stores, api, clock, queryClient, notifications, sync, questionnaire } =
    dependencies;
  const credentials = createCredentials(device);

  /** Signs out locally. Unsent responses stay in the queue, under their participant's id. */
  async function clearParticipant(sessionChanges) {
    const wasActive = getParticipant({ stores })?.status === 'active';
    const sessionWrite = stores.session.updateState({ participant: null, ...sessionChanges });
    questionnaire.discardDraft();
    stores.runtime.setState({ syncError: null });
    await Promise.all([sessionWrite, resetParticipantStores(stores)]);
    queryClient.removeQueries();
    await notifications.scheduleNotifications();
    // With the app closed, nothing else would tell the participant that the prompts have stopped.
    if (wasActive && sessionChanges.signOutReason && !device.appState.getIsActive()) {
      await notifications.announceSessionEnd(sessionChanges.signOutReason);
    }
    await removeQueueItems(stores, item => item.syncState === 'synced');
  }

  async function endSession(signOutReason) {
    api.closeSession();
    await Promise.all([
      clearParticipant({ participantId: null, signOutReason }),
      credentials.deleteRefreshToken(),
    ]);
  }

  /** The API session stays open, because the old phone may still upload its queue. */
  async function handleDeviceMove() {
    if (!stores.session.getState().participant) return;
    await clearParticipant({ signOutReason: 'device_moved' });
    // The participant has continued on another phone, which supersedes an unsent withdrawal.
    await removeWithdrawals(stores, listPendingWithdrawals(stores));
  }

  function openApiSession(participantId, accessToken) {
    api.openSession({
      accessToken,
      getRefreshToken: () => credentials.getRefreshToken(participantId),
      onSessionEnd: reason => (reason === 'device_moved' ? handleDeviceMove() : endSession(reason)),
    });
  }

  /** Resumes the stored session without the network and without reading the keychain. */
  async function restoreSession() {
    const { participantId } = stores.session.getState();
    if (participantId) {
      openApiSession(participantId);
      return;
    }
    // The iOS keychain can outlive an uninstall.
    await credentials.deleteRefreshToken();
  }

  async function requestCode({ phoneE164, countryCode, isReturning = false }) {
    const { language } = stores.preferences.getState();
    await api.requestCode({ phoneE164, countryCode, language, isReturning });
    await stores.preferences.updateState({
      pendingSignIn: { phoneE164, countryCode, isReturning, requestedAtMs: clock.getNowMs() },
    });
  }

  async function verifyCode({ phoneE164, code, confirmMove = false }) {
    const deviceId = await credentials.getDeviceId();
    const reply = await api.verifyCode({ phoneE164, code, deviceId, confirmMove });
    const { participant } = reply;
    api.closeSession();
    await credentials.saveRefreshToken(participant.id, reply.refreshToken);
    await resetParticipantStores(stores);
    queryClient.removeQueries();
    // No `await` separates the next two statements: the queue is selected by `participantId` and
    // sent with the open session's token.
    openApiSession(participant.id, reply.accessToken);
    await stores.session.updateState({
      participantId: participant.id,
      participant,
      signOutReason: null,
    });
    await stores.preferences.updateState({ pendingSignIn: null, hasChosenLanguage: true });
    sync.syncAll();
  }

  /** Attempts to send the queue and resolves to the number of responses that are still unsent. */
  async function flushBeforeSignOut() {
    await sync.flushResponseQueue();
    return listPendingItems(stores).length;
  }

  async function signOut() {
    if (listPendingWithdrawals(stores).length > 0) await sync.syncPlan();
    await api.signOut().catch(ignoreOperationalError);
    await endSession(null);
  }

  async function deleteAccount() {
    await api.deleteParticipant();
    await endSession(null);
  }

  return {
    restoreSession,
    requestCode,
    verifyCode,
    flushBeforeSignOut,
    signOut,
    deleteAccount,
  };
}
