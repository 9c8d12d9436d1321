import { randomInt } from 'node:crypto';

/** Returns a valid US number that is not one of the test logins. */
export function createPhoneNumber() {
  return `+1415${randomInt(2_000_000, 10_000_000)}`;
}

/** Drives the frameless preview in a Playwright `page` through its `window.nosenote` handle. */
export function createPreviewDriver(page, { previewUrl, apiUrl }) {
  async function waitUntilStarted() {
    await page.waitForFunction(
      () => window.nosenote?.controls.getState().isSplashScreenVisible === false
    );
  }

  /** `parameters` are the preview's query parameters, such as `fontScale` and `language`. */
  async function openApp(parameters = {}) {
    const query = new URLSearchParams({ apiUrl, frameless: '', ...parameters });
    await page.goto(`${previewUrl}/?${query}`);
    await waitUntilStarted();
  }

  async function restartApp() {
    await page.reload();
    await waitUntilStarted();
  }

  async function readSignInCode(phoneE164) {
    const response = await page.request.get(`${apiUrl}/dev/sms`);
    const smsMessages = await response.json();
    return smsMessages.find(({ to }) => to === phoneE164).text.match(/\d{6}/)[0];
  }

  function signIn(phoneE164) {
    return page.evaluate(phone => window.nosenote.signIn(phone), phoneE164);
  }

  /** Completes setup for a new number without the screens, and resolves to the participant. */
  async function enrolParticipant({ wakeStart = '08:00', wakeEnd = '22:00' } = {}) {
    await signIn(createPhoneNumber());
    return page.evaluate(
      async wakingHours => {
        const { api, i18n, participant, stores, sync } = window.nosenote.services;
        const { version, language } = await api.getConsent(i18n.language);
        await participant.updateParticipant({ eligibilityConfirmed: true });
        await participant.updateParticipant({ consentVersion: version, language });
        await participant.updateParticipant(wakingHours);
        await sync.waitUntilIdle();
        return stores.session.getState().participant;
      },
      { wakeStart, wakeEnd }
    );
  }

  /** Moves both clocks to the next prompt, and resolves to its notification's id. */
  function skipToNextPrompt() {
    return page.evaluate(() => window.nosenote.skipToNextPrompt());
  }

  async function openNextPrompt() {
    const notificationId = await skipToNextPrompt();
    await page.evaluate(id => window.nosenote.controls.tapNotification(id), notificationId);
  }

  return {
    openApp,
    restartApp,
    readSignInCode,
    signIn,
    enrolParticipant,
    skipToNextPrompt,
    openNextPrompt,
    advanceClocks: durationMs =>
      page.evaluate(
        ms => window.nosenote.setClocks(window.nosenote.services.clock.getNowMs() + ms),
        durationMs
      ),
    getDeviceState: () => page.evaluate(() => window.nosenote.controls.getState()),
    setDeviceState: changes =>
      page.evaluate(state => {
        window.nosenote.controls.setState(state);
        window.nosenote.resumeApp();
      }, changes),
    pressButton: name => page.getByRole('button', { name, exact: true }).click(),
  };
}
