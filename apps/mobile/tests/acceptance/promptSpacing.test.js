import { MS_PER_MINUTE } from '@nosenote/domain';
import { createActiveParticipant } from '../support/participants';
import { renderApp } from '../support/renderApp';
import { listScheduledPromptIds } from '../support/serviceState';

describe('the daily plan for waking hours of 08:00–22:00', () => {
  let device;
  let dailyPrompts;

  beforeEach(async () => {
    const now = '2027-02-01T06:00:00Z';
    ({ device } = await createActiveParticipant({ now, wakeStart: '08:00', wakeEnd: '22:00' }));
    const { stores, sync } = await renderApp(device);
    await sync.waitUntilIdle();
    const { prompts } = stores.plan.getState();
    dailyPrompts = prompts.filter(prompt => prompt.localDate === '2027-02-01');
  });

  function listTimesMs() {
    return dailyPrompts.map(prompt => Date.parse(prompt.scheduledAt));
  }

  test('has 4 prompts with a notification each', () => {
    const scheduledIds = listScheduledPromptIds(device);

    expect(dailyPrompts.filter(prompt => scheduledIds.includes(prompt.id))).toHaveLength(4);
  });

  test('stays inside the window', () => {
    expect(listTimesMs().at(0)).toBeGreaterThanOrEqual(Date.parse('2027-02-01T08:00:00Z'));
    expect(listTimesMs().at(-1)).toBeLessThan(Date.parse('2027-02-01T22:00:00Z'));
  });

  test('keeps its prompts at least 45 minutes apart', () => {
    const timesMs = listTimesMs();
    const gapsMs = [1, 2, 3].map(index => timesMs[index] - timesMs[index - 1]);

    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(45 * MS_PER_MINUTE);
  });
});
