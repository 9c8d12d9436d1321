import { MS_PER_MINUTE } from '@nosenote/domain';
import { screen } from '@testing-library/react-native';
import { answerPrompt, completeDraft } from '../../../support/participants';
import {
  findCountdown,
  FIRST_QUESTION,
  freezeClock,
  openHome,
} from '../../../support/questionnaireSteps';
import { findHeading, pressButton } from '../../../support/renderApp';
import { queryDatabase } from '../../../support/testApi';
import { moveToPrompt, resumeApp, setClocks } from '../../../support/testDevice';
import { createDeferredReply } from '../../../support/testTransport';

function freezeClockAfterPrompt(services, prompt, minutesAfter) {
  freezeClock(services, Date.parse(prompt.scheduledAt) + minutesAfter * MS_PER_MINUTE);
}

test('shows no time of day while waiting for the first prompt', async () => {
  await openHome();

  expect(await findHeading('Waiting for the next prompt')).toBeOnTheScreen();
  expect(screen.queryByText(/\d:\d\d/)).toBeNull();
});

test("announces tomorrow's first prompt after an enrolment at the end of the day", async () => {
  await openHome({ now: '2027-02-01T21:00:00Z', wakeEnd: '21:00' });

  expect(await findHeading('Your first prompt comes tomorrow')).toBeOnTheScreen();
});

test('opens the questionnaire of a prompt that falls due', async () => {
  const { device, prompts } = await openHome();

  await moveToPrompt(device, prompts[0]);
  await pressButton('Answer now');

  expect(await findHeading(FIRST_QUESTION)).toBeOnTheScreen();
});

test('returns to waiting when the prompt expires', async () => {
  const { services, prompts } = await openHome();
  freezeClockAfterPrompt(services, prompts[0], 14);
  await findCountdown('01:00');

  freezeClockAfterPrompt(services, prompts[0], 15);

  expect(await findHeading('Waiting for the next prompt')).toBeOnTheScreen();
});

test('renders only the countdown on a tick', async () => {
  const { services, prompts } = await openHome();
  freezeClockAfterPrompt(services, prompts[0], 1);
  await findCountdown('14:00');
  // Every card on Home translates a text in each render.
  const translate = jest.spyOn(services.i18n, 't');

  freezeClockAfterPrompt(services, prompts[0], 2);
  await findCountdown('13:00');

  expect(new Set(translate.mock.calls.map(([key]) => key))).toEqual(
    new Set(['questionnaire.minutesLeft', 'home.open.timeLeft'])
  );
});

test('labels each prompt that has fallen due today with its state', async () => {
  const { services, device, prompts } = await openHome();
  await answerPrompt(services, prompts[0]);

  await moveToPrompt(device, prompts[2]);
  await screen.findByText('Missed');

  const labels = screen.getAllByText(/^(Answered|Missed|Open now)$/);
  expect(labels.map(label => label.props.children)).toEqual(['Answered', 'Missed', 'Open now']);
});

describe('a prompt at 23:55 in a window of 10:00–02:00', () => {
  let services;
  let promptId;

  beforeEach(async () => {
    const enrolment = await openHome({ wakeStart: '10:00', wakeEnd: '02:00' });
    services = enrolment.services;
    promptId = enrolment.prompts[3].id;
    await queryDatabase(
      `UPDATE prompts SET scheduled_at = '2027-02-01T23:55:00Z', scheduled_local_time = '23:55'
       WHERE id = $1`,
      [promptId]
    );
    await resumeApp(services);
  });

  test('counts down continuously across midnight', async () => {
    freezeClock(services, '2027-02-01T23:59:59Z');
    await findCountdown('10:01');

    freezeClock(services, '2027-02-02T00:00:00Z');

    expect(await findCountdown('10:00')).toBeOnTheScreen();
  });

  test("is answered for the window's start date when opened at 00:05", async () => {
    await setClocks(services.device, '2027-02-02T00:05:00Z');
    await pressButton('Answer now');
    await findHeading(FIRST_QUESTION);

    await completeDraft(services);
    await services.questionnaire.submitDraft();
    await services.sync.waitUntilIdle();

    const { prompts } = await services.api.getPlan();
    expect(prompts[3]).toMatchObject({ id: promptId, state: 'answered', localDate: '2027-02-01' });
  });
});

test("shows 13:00 left before the plan is refreshed, 2 minutes into the next day's prompt", async () => {
  const { services, device, prompts } = await openHome();
  await setClocks(device, '2027-02-01T21:00:00Z');
  device.controls.setState({ isAppActive: false });
  const deferredPlan = createDeferredReply();
  device.transport.injectFault('GET /plan', deferredPlan.holdReply);
  await moveToPrompt(device, prompts[4], { minutesAfter: 2 });
  freezeClockAfterPrompt(services, prompts[4], 2);

  device.controls.setState({ isAppActive: true });
  await deferredPlan.waitUntilHeld();

  expect(await findCountdown('13:00')).toBeOnTheScreen();
});
