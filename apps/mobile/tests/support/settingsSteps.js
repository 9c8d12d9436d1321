import { createActiveParticipant } from './participants';
import { pressButton, pressTab, renderApp } from './renderApp';

/**
 * Launches the app for a new participant, created with `options`, and opens the Settings row whose
 * name matches `rowName`. Returns `{ services, device, participant }`.
 */
export async function openSettingsRow(rowName, options) {
  const { device, participant } = await createActiveParticipant(options);
  const services = await renderApp(device);
  await services.sync.waitUntilIdle();
  await pressTab('Settings');
  await pressButton(rowName);
  return { services, device, participant };
}
