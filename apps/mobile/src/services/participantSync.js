import { listPendingWithdrawals, removeWithdrawals } from '../store/withdrawalQueue';

/** The steps of `syncPlan` that read or change the participant on the server. */
export function createParticipantSync({ stores, api, flushResponseQueue }) {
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

  async function sendPendingWithdrawals() {
    // Queued responses count towards an award, and the server refuses them after a deletion request.
    if (listPendingWithdrawals(stores).some(({ deleteData }) => deleteData)) {
      await flushResponseQueue();
    }
    const withdrawals = listPendingWithdrawals(stores);
    if (withdrawals.length === 0) return;
    const deleteData = withdrawals.some(withdrawal => withdrawal.deleteData);
    const participant = await api.withdrawFromStudy({ deleteData });
    if (getStoredParticipant()) await stores.session.updateState({ participant });
    await removeWithdrawals(stores, withdrawals);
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
