import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from '../../../support/renderApp';
import { openSettingsRow } from '../../../support/settingsSteps';
import { queryDatabase } from '../../../support/testApi';
import { failWithTimeout } from '../../../support/testTransport';

async function saveChoice() {
  await pressButton('Save');
  await screen.findByText('Your choice is saved.');
}

test('saves a pasted email address in its normalized form', async () => {
  const { services } = await openSettingsRow(/^Payment/);
  await enterText('Email address', ' Ada <Ada@Example.com> ');

  await saveChoice();

  expect((await services.api.getParticipant()).payoutEmail).toBe('ada@example.com');
});

test('shows a field error for an invalid email address', async () => {
  await openSettingsRow(/^Payment/);
  await enterText('Email address', 'ada@example');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('keeps the email address when saving times out', async () => {
  const { device } = await openSettingsRow(/^Payment/);
  device.transport.injectFault('PUT /participant', failWithTimeout);
  await enterText('Email address', 'ada@example.com');

  await pressButton('Save');
  await screen.findByText(/connection is too slow/);

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@example.com');
});

test('shows the base award as owed after a donation is reversed', async () => {
  await openSettingsRow(/^Payment/, { responseCount: 20 });
  await pressControl('radio', /^Donate/);
  await saveChoice();

  await pressControl('radio', /^Gift card/);
  await enterText('Email address', 'ada@example.com');
  await pressButton('Save');

  expect(await screen.findByText('Earned, to be sent')).toBeOnTheScreen();
});

test('shows a separate state for a bonus earned after the base was sent', async () => {
  const { services, participant } = await openSettingsRow(/^Payment/, { responseCount: 40 });

  await queryDatabase(
    `UPDATE participants SET base_sent_at = created_at, payout_email = 'ada@example.com' WHERE id = $1`,
    [participant.id]
  );
  await services.sync.syncPlan();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByText('Earned, to be sent')).toBeOnTheScreen();
});
