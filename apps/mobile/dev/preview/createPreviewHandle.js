import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { DEFAULT_DEVICE_STATE } from '../fakes/defaultDeviceState';
import { extractSignInCode } from './devApi';

const PROMPT_ARRIVAL_DELAY_MS = 1000;

/** Creates `window.nosenote`, through which the dev panel and Playwright drive the app. */
export function createPreviewHandle({ services, devApi }) {
  const { controls } = services.device;

  /** Timers do not follow a jump of the clock, so the app resumes as if from the background. */
  function resumeApp() {
    controls.setState({ isAppActive: false });
    controls.setState({ isAppActive: true });
  }

  async function setClocks(instant) {
    const { now } = await devApi.setClock(instant);
    controls.setNow(services.clock.convertToDeviceMs(Date.parse(now)));
    resumeApp();
  }

  /** Moves both clocks to the next prompt notification and resolves to that notification's id. */
  async function skipToNextPrompt() {
    await services.sync.waitUntilIdle();
    const { scheduledNotifications } = controls.getState();
    const notification = scheduledNotifications.find(({ data }) => data.type === 'prompt');
    if (!notification) throw new Error('No prompt notification is scheduled');
    const remainingMs = notification.triggerAtMs - services.device.clock.getNowMs();
    await setClocks(services.clock.getNowMs() + remainingMs + PROMPT_ARRIVAL_DELAY_MS);
    return notification.id;
  }

  /** Signs in through the API, moving the study to this device if it is on another. */
  async function signIn(phoneE164) {
    const { session, stores } = services;
    if (stores.session.getState().participant) await session.signOut();
    const countryCode = parsePhoneNumberWithError(phoneE164).country;
    await session.requestCode({ phoneE164, countryCode });
    const smsMessages = await devApi.getSmsMessages();
    const code = extractSignInCode(smsMessages.find(({ to }) => to === phoneE164).text);
    await session.verifyCode({ phoneE164, code, confirmMove: true });
    await services.notifications.requestPermission();
    await services.sync.waitUntilIdle();
  }

  async function reinstallApp() {
    await services.stopServices();
    controls.setState({ ...DEFAULT_DEVICE_STATE, timeZone: controls.getState().timeZone });
    location.reload();
  }

  return {
    services,
    controls,
    resumeApp,
    setClocks,
    skipToNextPrompt,
    signIn,
    reinstallApp,
    restartApp: () => location.reload(),
  };
}
