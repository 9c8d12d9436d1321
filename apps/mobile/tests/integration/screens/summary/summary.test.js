import { screen } from '@testing-library/react-native';
import { createActiveParticipant } from '../../../support/participants';
import { findHeading, pressButton, renderApp, restartApp } from '../../../support/renderApp';
import { openSummary } from '../../../support/summarySteps';
import { queryDatabase } from '../../../support/testApi';
import { replyAsProxy } from '../../../support/testTransport';

const NOTHING_REPORT_COLUMNS = `smelled_something = false, description = NULL, categories = '{}',
  pleasantness = NULL, intensity = NULL, familiarity = NULL`;

/** Opens the summary of the 40 seeded responses, after applying the SQL `assignments` to each. */
async function openSeededSummary(assignments, renderOptions) {
  const { device, participant } = await createActiveParticipant({ responseCount: 40 });
  await queryDatabase(`UPDATE responses SET ${assignments} WHERE participant_id = $1`, [
    participant.id,
  ]);
  const services = await renderApp(device, renderOptions);
  await openSummary();
  return services;
}

function listAccessibleValues() {
  return screen.getAllByRole('group').map(element => element.props['aria-label']);
}

test.each([1, 2])(
  'labels every charted value for screen readers at font scale %d',
  async fontScale => {
    await openSeededSummary('pleasantness = 0.75, intensity = 0.5', { fontScale });

    expect(listAccessibleValues()).toEqual([
      'Pleasantness: 75 out of 100',
      'Intensity: 50 out of 100',
      'Drink: 40 times',
      'Morning: 75 out of 100',
      'Afternoon: 75 out of 100',
      'Evening: 75 out of 100',
      'Night: No smells',
      'At home: 40 times',
    ]);
  }
);

test('distinguishes a mean of 0 from an empty time of day', async () => {
  await openSeededSummary('pleasantness = 0');

  expect(listAccessibleValues()).toEqual(
    expect.arrayContaining(['Evening: 0 out of 100', 'Night: No smells'])
  );
});

test('shows a share of 100% for 40 "nothing" reports', async () => {
  await openSeededSummary(NOTHING_REPORT_COLUMNS);

  expect(screen.getByText('100%')).toBeOnTheScreen();
});

test('charts only the places for 40 "nothing" reports', async () => {
  await openSeededSummary(NOTHING_REPORT_COLUMNS);

  expect(listAccessibleValues()).toEqual(['At home: 40 times']);
});

test('explains an empty list of categories', async () => {
  await openSeededSummary(`categories = '{}'`);

  expect(screen.getByText(/without choosing a kind/)).toBeOnTheScreen();
});

test('opens a loaded summary after an offline launch', async () => {
  const services = await openSeededSummary('pleasantness = 0.25');
  services.device.controls.setState({ isAirplaneMode: true });
  await restartApp(services);

  await openSummary();

  expect(screen.getByLabelText('Pleasantness: 25 out of 100')).toBeOnTheScreen();
});

test('loads the summary on a retry after a server error', async () => {
  const { device } = await createActiveParticipant({ responseCount: 40 });
  device.transport.injectFault('GET /summary', replyAsProxy(503), { count: 1 });
  await renderApp(device);
  await pressButton(/Your smell summary/);

  await pressButton('Try again');

  expect(await findHeading('Your days in smells')).toBeOnTheScreen();
});
