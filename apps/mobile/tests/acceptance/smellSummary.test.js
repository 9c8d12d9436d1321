import { screen, waitFor } from '@testing-library/react-native';
import { answerPrompt, createActiveParticipant } from '../support/participants';
import { renderApp } from '../support/renderApp';
import { openSummary } from '../support/summarySteps';

async function renderHomeWith39Responses() {
  const { device, prompts } = await createActiveParticipant({ responseCount: 39 });
  return { services: await renderApp(device), prompt: prompts[0] };
}

test('keeps the summary locked at 39 responses', async () => {
  await renderHomeWith39Responses();

  await screen.findByText('Unlocks at 40 questionnaires');

  expect(screen.queryByRole('button', { name: /Your smell summary/, disabled: false })).toBeNull();
});

test('unlocks the summary with the 40th response', async () => {
  const { services, prompt } = await renderHomeWith39Responses();

  await answerPrompt(services, prompt);
  await openSummary();

  expect(screen.getByText('Smelled something: 40')).toBeOnTheScreen();
});

test.each([
  ['Earned, to be sent', { paymentChoice: 'giftcard', payoutEmail: 'ada@example.com' }],
  ['Donated', { paymentChoice: 'donate' }],
])('shows both awards as "%s" after the 40th response', async (expectedState, paymentSettings) => {
  const { services, prompt } = await renderHomeWith39Responses();
  await services.participant.updateParticipant(paymentSettings);

  await answerPrompt(services, prompt);

  await waitFor(() => expect(screen.getAllByText(expectedState)).toHaveLength(2));
});
