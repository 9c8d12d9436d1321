import { MS_PER_DAY } from '@nosenote/domain';
import { getParticipant } from '../../../src/services/studyState';
import { answerPromptOffline, signIn, startActiveParticipant } from '../../support/participants';
import { listSyncStates } from '../../support/serviceState';
import { queryDatabase } from '../../support/testApi';
import {
  moveToPrompt,
  relaunchServices,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';
import { failWithTimeout } from '../../support/testTransport';

let services, device, participant, prompts;

async function getServerParticipant() {
  const [row] = await queryDatabase('SELECT * FROM participants WHERE id = $1', [participant.id]);
  return row;
}

describe('an offline withdrawal', () => {
  beforeEach(async () => {
    ({ services, device, participant, prompts } = await startActiveParticipant());
    await setAirplaneMode(services, true);
    await services.participant.withdrawFromStudy({ deleteData: false });
  });

  test('cancels every notification at once', () => {
    expect(device.controls.getState().scheduledNotifications).toEqual([]);
  });

  test('stays in effect after a relaunch', async () => {
    const relaunchedServices = await relaunchServices(services);

    expect(getParticipant(relaunchedServices)).toMatchObject({
      status: 'withdrawn',
      isWithdrawalPending: true,
    });
  });

  test('schedules no notification after a relaunch', async () => {
    const relaunchedServices = await relaunchServices(services);

    expect(relaunchedServices.device.controls.getState().scheduledNotifications).toEqual([]);
  });

  test('is sent on reconnect', async () => {
    await setAirplaneMode(services, false);

    expect((await getServerParticipant()).status).toBe('withdrawn');
    expect(getParticipant(services).isWithdrawalPending).toBe(false);
  });

  test('cancels a prompt that expired before the reconnect', async () => {
    await moveToPrompt(device, prompts[0], { minutesAfter: 30 });

    await setAirplaneMode(services, false);

    const rows = await queryDatabase('SELECT * FROM prompts WHERE id = $1', [prompts[0].id]);
    expect(rows).toMatchObject([{ cancelled_at: expect.anything() }]);
  });

  test('is sent at the next sign-in if the participant signs out first', async () => {
    await services.session.signOut();
    await moveToPrompt(device, prompts[0]);
    await setAirplaneMode(services, false);

    await signIn(services, participant.phoneE164);

    expect((await getServerParticipant()).status).toBe('withdrawn');
  });
});

describe('a deletion request while the 20th response is pending', () => {
  beforeEach(async () => {
    ({ services, device, participant, prompts } = await startActiveParticipant({
      responseCount: 19,
    }));
    await answerPromptOffline(services, prompts[0]);
    await services.participant.withdrawFromStudy({ deleteData: true });
    await services.sync.waitUntilIdle();
  });

  test('is sent after the response, which earns the base award', async () => {
    await setAirplaneMode(services, false);

    expect(getParticipant(services)).toMatchObject({
      deletionRequestedAt: expect.any(String),
      payout: { baseEarned: true },
    });
  });

  describe('whose upload times out', () => {
    beforeEach(async () => {
      device.transport.injectFault('POST /photos', failWithTimeout);
      await setAirplaneMode(services, false);
    });

    async function syncAfterDays(dayCount) {
      await setClocks(device, device.clock.getNowMs() + dayCount * MS_PER_DAY);
      await services.sync.syncPlan();
    }

    async function flushWithoutFaults() {
      device.transport.clearFaults();
      await services.sync.flushResponseQueue();
      await services.sync.waitUntilIdle();
    }

    test('is first sent as a withdrawal without deletion', async () => {
      expect(await getServerParticipant()).toMatchObject({
        status: 'withdrawn',
        deletion_requested_at: null,
      });
    });

    test('is sent after the retried response, which earns the base award', async () => {
      await flushWithoutFaults();

      expect(getParticipant(services)).toMatchObject({
        deletionRequestedAt: expect.any(String),
        payout: { baseEarned: true },
      });
    });

    test('is sent without the response after more than 7 days', async () => {
      await syncAfterDays(8);

      expect((await getServerParticipant()).deletion_requested_at).not.toBeNull();
    });

    test('deletes the response from the phone if it could not be sent first', async () => {
      await syncAfterDays(8);

      await flushWithoutFaults();

      expect(listSyncStates(services)).toEqual([]);
      expect(device.photoFiles.listFileNames()).toEqual([]);
    });
  });
});
