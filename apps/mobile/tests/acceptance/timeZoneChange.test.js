import { act } from '@testing-library/react-native';
import { createActiveParticipant } from '../support/participants';
import { renderApp } from '../support/renderApp';
import { listIds, listScheduledPromptIds } from '../support/serviceState';
import { listScheduledNotifications, resumeApp } from '../support/testDevice';

const UTC_PLUS_3 = 'Asia/Riyadh';
const SEGMENT_START_TIMES = ['08:00', '11:30', '15:00', '18:30', '22:00'];

/** Returns the quarter of 08:00–22:00 that `instantMs` is in, from 1. Outside it, returns 0 or 5. */
function getLocalSegment(instantMs) {
  const clockTime = new Date(instantMs).toLocaleTimeString('en-GB', { timeZone: UTC_PLUS_3 });
  return SEGMENT_START_TIMES.filter(startTime => startTime <= clockTime).length;
}

describe('after a time-zone change of +3 h', () => {
  let services, device, prompts;

  beforeEach(async () => {
    ({ device, prompts } = await createActiveParticipant({
      now: '2027-02-01T03:00:00Z',
      timeZone: 'UTC',
      wakeStart: '08:00',
      wakeEnd: '22:00',
    }));
    services = await renderApp(device);
    device.controls.setState({ timeZone: UTC_PLUS_3 });
    await act(() => resumeApp(services));
  });

  test('each quarter of the local waking window has one notification a day', () => {
    const { clockOffsetMs } = services.stores.plan.getState();

    const segments = listScheduledNotifications(device).map(({ triggerAtMs }) =>
      getLocalSegment(triggerAtMs - clockOffsetMs)
    );

    expect(segments).toEqual([1, 2, 3, 4, 1, 2, 3, 4]);
  });

  test('no prompt of the previous zone has a notification', () => {
    const scheduledIds = listScheduledPromptIds(device);

    expect(listIds(prompts).filter(id => scheduledIds.includes(id))).toEqual([]);
  });
});
