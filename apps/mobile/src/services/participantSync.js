import { MS_PER_DAY } from '@nosenote/domain';
import { listPendingItems } from '../store/responseQueue';
import { listPendingWithdrawals, removeWithdrawals } from '../store/withdrawalQueue';

const MAX_DELETION_DELAY_MS = 7 * MS_PER_DAY;

/** The steps of `syncPlan` that read or change the participant on the server. */
export function createParticipantSync({ stores, api, clock, flushResponseQueue }) {
  const getStoredParticipant = () => stores.session.getState().participant;

  /** Stores the reply to `request`, unless a screen has stored a newer participant meanwhile. */
  async function storeUnlessStale(request) {
    const participantAtRequest = getStoredParticipant();
    const participant = await request;
    if (participantAtRequest && getStoredParticipant() === participantAtRequest) {
      await stores.session.updateState({ participant });
    }
    return participant;
  }

  // Queued responses count towards an award, and the server refuses them after a deletion request.
  function isWaitingForUploads({ deleteData, requestedAtMs }) {
    const isOverdue = clock.getNowMs() - requestedAtMs >= MAX_DELETION_DELAY_MS;
    return deleteData && !isOverdue && listPendingItems(stores).length > 0;
  }

  async function sendPendingWithdrawals() {
    if (listPendingWithdrawals(stores).some(({ deleteData }) => deleteData)) {
      await flushResponseQueue();
    }
    const withdrawals = listPendingWithdrawals(stores);
    if (withdrawals.length === 0) return;
    const readyWithdrawals = withdrawals.filter(withdrawal => !isWaitingForUploads(withdrawal));
    const deleteData = readyWithdrawals.some(withdrawal => withdrawal.deleteData);
    const withdrawnAt = new Date(withdrawals[0].requestedAtMs).toISOString();
    const participant = await api.withdrawFromStudy({ deleteData, withdrawnAt });
    if (getStoredParticipant()) await stores.session.updateState({ participant });
    await removeWithdrawals(stores, readyWithdrawals);
  }

  function fetchParticipant() {
    return storeUnlessStale(api.getParticipant());
  }

  /** Resolves to whether the server now plans for `timeZone`. */
  async function reportTimeZone(participant, timeZone) {
    if (participant.status !== 'active' || participant.timeZone === timeZone) return true;
    try {
      await storeUnlessStale(api.updateParticipant({ timeZone }));
      return true;
    } catch (error) {
      // A zone that the server does not know must not stop the prompts of the previous zone.
      if (error.code !== 'invalid_time_zone') throw error;
      return false;
    }
  }

  async function reportLanguage(participant) {
    const { language } = stores.preferences.getState();
    if (participant.language === language) return;
    await storeUnlessStale(api.updateParticipant({ language }));
  }

  return { sendPendingWithdrawals, fetchParticipant, reportTimeZone, reportLanguage };
}
