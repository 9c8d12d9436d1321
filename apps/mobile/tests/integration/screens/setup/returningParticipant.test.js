import { MS_PER_DAY, MS_PER_MINUTE } from '@nosenote/domain';
import { screen } from '@testing-library/react-native';
import { createActiveParticipant, signIn } from '../../../support/participants';
import {
  enterText,
  findHeading,
  findTab,
  pressButton,
  renderApp,
} from '../../../support/renderApp';
import { findParticipantRow, openCodeEntry } from '../../../support/setupSteps';
import { getServerTimeMs, readSignInCode } from '../../../support/testApi';
import { createTestDevice, setClocks, startTestServices } from '../../../support/testDevice';

let firstDevice;
let participant;

beforeEach(async () => {
  ({ device: firstDevice, participant } = await createActiveParticipant());
  // Passes the resend interval of the enrolment's code.
  await setClocks(firstDevice, (await getServerTimeMs()) + MS_PER_MINUTE);
});

describe('signing in on a second device', () => {
  beforeEach(async () => {
    await openCodeEntry(participant.phoneE164);
    await enterText('6-digit code', await readSignInCode(participant.phoneE164));
    await findHeading('Move the study to this phone?');
  });

  test('opens Home once the move is confirmed', async () => {
    await pressButton('Move to this phone');

    expect(await findTab('Home')).toBeSelected();
  });

  test('keeps the first device if the move is cancelled', async () => {
    await pressButton('Cancel');

    expect((await findParticipantRow(participant.phoneE164)).device_id).toBe(participant.deviceId);
  });
});

test('tells the first device that the study has moved', async () => {
  const secondServices = await startTestServices(await createTestDevice());
  await signIn(secondServices, participant.phoneE164, { confirmMove: true });

  await renderApp(firstDevice);

  expect(await screen.findByText('Your study has moved to another phone')).toBeOnTheScreen();
});

test('explains a sign-out after the refresh token expired', async () => {
  await setClocks(firstDevice, (await getServerTimeMs()) + 61 * MS_PER_DAY);

  await renderApp(firstDevice);

  expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
});
