import { MS_PER_DAY } from '@nosenote/domain';
import { getParticipant, getProgress } from '../../../src/services/studyState';
import {
  answerPromptOffline,
  ENROLMENT_TIME,
  startActiveParticipant,
} from '../../support/participants';
import { listScheduledPromptIds } from '../../support/serviceState';
import {
  listScheduledNotifications,
  moveToPrompt,
  setAirplaneMode,
  setClocks,
} from '../../support/testDevice';
import { createDeferredReply, replyWithApiError } from '../../support/testTransport';

let services, device, prompts;

describe('the 40th response, submitted offline', () => {
  beforeEach(async () => {
    ({ services, device, prompts } = await startActiveParticipant({ responseCount: 39 }));
    await answerPromptOffline(services, prompts[0]);
  });

  test('ends the study', () => {
    expect(getProgress(services)).toEqual({ completedCount: 40, isStudyEnded: true });
  });

  test('cancels every notification', () => {
    expect(device.controls.getState().scheduledNotifications).toEqual([]);
  });

  test('makes the next prompt unavailable', async () => {
    await moveToPrompt(device, prompts[1]);

    expect(services.questionnaire.openPrompt(prompts[1].id)).toBe('unavailable');
  });

  test('earns the bonus once it is sent', async () => {
    await setAirplaneMode(services, false);

    expect(getParticipant(services)).toMatchObject({
      status: 'completed',
      payout: { bonusEarned: true },
    });
  });

  test('restores the notifications if the server rejects it', async () => {
    const deferredReply = createDeferredReply();
    device.transport.injectFault('POST /photos', deferredReply.holdReply);
    device.transport.injectFault('POST /responses', replyWithApiError(422, 'prompt_expired'));
    device.controls.setState({ isAirplaneMode: false });
    await Promise.all([deferredReply.waitUntilHeld(), services.sync.syncPlan()]);

    deferredReply.releaseReply();
    await services.sync.waitUntilIdle();

    expect(listScheduledPromptIds(device)).toContain(prompts[1].id);
  });
});

describe('active day 20', () => {
  beforeEach(async () => {
    ({ services, device } = await startActiveParticipant());
    for (let dayIndex = 1; dayIndex < 20; dayIndex += 1) {
      await setClocks(device, Date.parse(ENROLMENT_TIME) + dayIndex * MS_PER_DAY);
      await services.sync.syncPlan();
    }
  });

  test('has no reminder after its four prompts', () => {
    expect(listScheduledPromptIds(device)).toHaveLength(4);
    expect(listScheduledNotifications(device, 'reminder')).toEqual([]);
  });

  test('ends the study after its last prompt, without a sync', () => {
    expect(getProgress(services).isStudyEnded).toBe(false);

    device.controls.advanceClock(MS_PER_DAY);

    expect(getProgress(services).isStudyEnded).toBe(true);
  });
});
