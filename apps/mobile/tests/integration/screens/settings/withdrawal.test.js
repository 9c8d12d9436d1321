import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../support/renderApp';
import { openSettingsRow } from '../../../support/settingsSteps';
import { listScheduledNotifications, setAirplaneMode } from '../../../support/testDevice';

const WITHDRAWAL_LABEL = 'Withdraw from the study';

async function confirmWithdrawal() {
  await pressButton(WITHDRAWAL_LABEL);
  await pressButton('Withdraw');
}

async function withdrawOfflineWithUnpaidAward() {
  const app = await openSettingsRow(WITHDRAWAL_LABEL, { responseCount: 20 });
  await setAirplaneMode(app.services, true);
  await confirmWithdrawal();
  await screen.findByText(/will be sent when you are online/);
  return app;
}

test('withdraws without a deletion request by default', async () => {
  const { services } = await openSettingsRow(WITHDRAWAL_LABEL);

  await confirmWithdrawal();
  await screen.findByText(/Thank you for taking part/);

  expect(await services.api.getParticipant()).toMatchObject({
    status: 'withdrawn',
    deletionRequestedAt: null,
  });
});

test('requests deletion when "Delete my data" is checked', async () => {
  const { services } = await openSettingsRow(WITHDRAWAL_LABEL);
  await pressControl('checkbox', 'Delete my data');

  await confirmWithdrawal();
  await screen.findByText(/We have received your request/);

  expect((await services.api.getParticipant()).deletionRequestedAt).not.toBeNull();
});

test('requests deletion after completion', async () => {
  const { services } = await openSettingsRow(/^Your data/, { responseCount: 40 });

  await pressButton('Delete my data');
  await pressButton('Delete');
  await screen.findByText(/We have received your request/);

  expect((await services.api.getParticipant()).deletionRequestedAt).not.toBeNull();
});

test('asks for an email address or a donation when an award is unpaid', async () => {
  await openSettingsRow(WITHDRAWAL_LABEL, { responseCount: 20 });

  await pressButton('Choose gift card or donation');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('cancels the notifications at once for an offline withdrawal', async () => {
  const { device } = await withdrawOfflineWithUnpaidAward();

  await waitFor(() => expect(listScheduledNotifications(device)).toEqual([]));
});

test('confirms an offline withdrawal after reconnecting', async () => {
  const { services } = await withdrawOfflineWithUnpaidAward();

  await setAirplaneMode(services, false);

  expect(await screen.findByText(/Thank you for taking part/)).toBeOnTheScreen();
});
