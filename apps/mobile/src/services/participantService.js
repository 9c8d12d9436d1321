import { removeQueueItems } from '../store/responseQueue';
import { addWithdrawal } from '../store/withdrawalQueue';
import { queryKeys } from './queryKeys';

export function createParticipantService(dependencies) {
  const { stores, api, clock, i18n, queryClient, notifications, sync, questionnaire } =
    dependencies;

  /** Saves `changes` on the server. New waking hours resolve only after a sync of the plan. */
  async function updateParticipant(changes) {
    const hasWakingHours = Boolean(changes.wakeStart);
    const body = hasWakingHours ? { ...changes, timeZone: clock.getTimeZone() } : changes;
    const participant = await api.updateParticipant(body);
    // A device move during the request has signed the participant out.
    if (stores.session.getState().participant) await stores.session.updateState({ participant });
    if (hasWakingHours) await sync.syncPlan();
    return participant;
  }

  /** Takes effect without the network. The next successful sync reports it to the server. */
  async function changeLanguage(language) {
    await Promise.all([
      i18n.changeLanguage(language),
      stores.preferences.updateState({ language, hasChosenLanguage: true }),
    ]);
    await notifications.configureChannels();
    await notifications.scheduleNotifications();
    sync.syncPlan();
  }

  async function deleteLocalResults(participantId) {
    await removeQueueItems(
      stores,
      item => item.participantId === participantId && item.syncState === 'failed'
    );
    await stores.summary.resetState();
    queryClient.removeQueries({ queryKey: queryKeys.summary });
  }

  /** Resolves once the request is on disk and the notifications are cancelled. */
  async function withdrawFromStudy({ deleteData }) {
    const { participantId } = stores.session.getState();
    await addWithdrawal(stores, { participantId, deleteData, requestedAtMs: clock.getNowMs() });
    questionnaire.discardDraft();
    if (deleteData) await deleteLocalResults(participantId);
    await notifications.scheduleNotifications();
    sync.syncPlan();
  }

  /** Fetches the smell summary and stores it for offline use. */
  async function fetchSummary() {
    const summary = await api.getSummary();
    await stores.summary.updateState({ summary });
    return summary;
  }

  return { updateParticipant, changeLanguage, withdrawFromStudy, fetchSummary };
}
