import { MS_PER_DAY, MS_PER_MINUTE } from '@nosenote/domain';
import { signIn, startActiveParticipant } from '../../support/participants';
import { listPresentedNotifications } from '../../support/serviceState';
import {
  createTestDevice,
  resumeApp,
  setClocks,
  startTestServices,
} from '../../support/testDevice';

let services, device, participant;

const listPresentedTitles = () => listPresentedNotifications(device).map(({ title }) => title);
const expireSession = () => setClocks(device, device.clock.getNowMs() + 61 * MS_PER_DAY);

beforeEach(async () => {
  ({ services, device, participant } = await startActiveParticipant({ isAppActive: false }));
});

describe('a session that expires in the background', () => {
  beforeEach(async () => {
    await expireSession();
    await services.runBackgroundSync();
  });

  test('is announced', () => {
    expect(listPresentedTitles()).toEqual(['Your sign-in has expired']);
  });

  test('keeps its notification through the next background task', async () => {
    await services.runBackgroundSync();

    expect(listPresentedTitles()).toHaveLength(1);
  });

  test('has its notification dismissed on foreground', async () => {
    await resumeApp(services);

    expect(listPresentedTitles()).toEqual([]);
  });
});

test('a device move that the background task finds is announced', async () => {
  await setClocks(device, device.clock.getNowMs() + MS_PER_MINUTE);
  const newPhoneServices = await startTestServices(await createTestDevice());
  await signIn(newPhoneServices, participant.phoneE164, { confirmMove: true });

  await services.runBackgroundSync();

  expect(listPresentedTitles()).toEqual(['Your study has moved to another phone']);
});

test('a session that expires after a withdrawal is not announced', async () => {
  await services.participant.withdrawFromStudy({ deleteData: false });
  await services.sync.waitUntilIdle();
  await expireSession();

  await services.runBackgroundSync();

  expect(listPresentedTitles()).toEqual([]);
});
