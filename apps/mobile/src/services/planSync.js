import { MS_PER_SECOND } from '@nosenote/domain';
import { estimateClockOffsetMs } from './clock';
import { isOperationalError } from './errors';
import { createParticipantSync } from './participantSync';
import { createSerialTask } from './serialTask';

export function createPlanSync({
  device,
  stores,
  api,
  clock,
  notifications,
  contact,
  flushResponseQueue,
}) {
  const participantSync = createParticipantSync({ stores, api, clock, flushResponseQueue });
  const getParticipantId = () => stores.session.getState().participant?.id;

  async function fetchPlan(reportedTimeZone) {
    const sentAtMs = device.clock.getNowMs();
    const { serverTime, prompts, answeredPromptIds, isFinalPlan } = await api.getPlan();
    const clockOffsetMs = estimateClockOffsetMs({
      previousOffsetMs: stores.plan.getState().clockOffsetMs,
      sentAtMs,
      receivedAtMs: device.clock.getNowMs(),
      serverMs: Date.parse(serverTime),
    });
    await stores.plan.updateState({
      prompts,
      answeredPromptIds,
      isFinalPlan,
      reportedTimeZone,
      clockOffsetMs,
    });
  }

  async function sendDeviceReport(participant) {
    // Nothing is collected before consent or after withdrawal.
    if (!participant.consentedAt || participant.status === 'withdrawn') return;
    const { permissions } = stores.runtime.getState();
    await api.sendDeviceReport({
      ...device.appInfo,
      notificationsAllowed: permissions.notifications === 'granted',
      exactAlarmsAllowed: permissions.exactAlarms,
      clockOffsetSeconds: Math.round(stores.plan.getState().clockOffsetMs / MS_PER_SECOND),
    });
  }

  async function syncWithServer(timeZone) {
    await participantSync.sendPendingWithdrawals();
    const participant = await participantSync.fetchParticipant();
    if (participant.status !== 'onboarding') {
      const isZoneAccepted = await participantSync.reportTimeZone(participant, timeZone);
      await fetchPlan(isZoneAccepted ? timeZone : participant.timeZone);
      await notifications.scheduleNotifications();
      await contact.fetchThreads();
    }
    await participantSync.reportLanguage(participant);
    await sendDeviceReport(participant);
  }

  // Runs are serial, so the reply to an earlier `GET /plan` can never replace a later one.
  const syncTask = createSerialTask(async () => {
    const timeZone = device.clock.getTimeZone();
    stores.runtime.setState({ timeZone });
    await notifications.refreshPermissions();
    // This restores alarms and applies a zone change from the stored plan, without the network.
    await notifications.scheduleNotifications();

    const participantId = getParticipantId();
    if (!participantId) return;
    try {
      await syncWithServer(timeZone);
      stores.runtime.setState({ syncError: null });
    } catch (error) {
      if (!isOperationalError(error)) throw error;
      const isSameSession =
        error.code !== 'session_changed' && getParticipantId() === participantId;
      if (isSameSession) stores.runtime.setState({ syncError: error });
    }
  });

  return { syncPlan: syncTask.requestRun, waitUntilIdle: syncTask.waitUntilIdle };
}
