import { MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';
import { getOpenPrompt } from './studyState';

const PROMPT_CHECK_INTERVAL_MS = MS_PER_SECOND;
const TIME_ZONE_CHECK_INTERVAL_MS = 10 * MS_PER_SECOND;
// A sync makes up to 8 requests, and an idle app should average less than one a minute.
const FAILED_SYNC_CHECK_INTERVAL_MS = 10 * MS_PER_MINUTE;

/**
 * Polls for the changes that the system sends no event for. A check that finds no change makes no
 * request. Returns a function that stops the timers.
 */
export function startForegroundTimers({ stores, clock, notifications, sync, questionnaire }) {
  let openPromptId = getOpenPrompt({ stores, clock })?.id;

  // A timeout set for the next deadline would be wrong after a change of the device clock.
  function checkPrompts() {
    stores.runtime.setState({ lastTickAtMs: clock.getNowMs() });
    questionnaire.discardStaleDraft();
    const previousPromptId = openPromptId;
    openPromptId = getOpenPrompt({ stores, clock })?.id;
    if (previousPromptId !== openPromptId) notifications.scheduleNotifications();
  }

  function checkTimeZone() {
    if (clock.getTimeZone() !== stores.runtime.getState().timeZone) sync.syncPlan();
  }

  function checkFailedSync() {
    const { syncError, isOffline } = stores.runtime.getState();
    if (syncError && !isOffline) sync.syncPlan();
  }

  checkPrompts();
  const timers = [
    setInterval(checkPrompts, PROMPT_CHECK_INTERVAL_MS),
    setInterval(checkTimeZone, TIME_ZONE_CHECK_INTERVAL_MS),
    setInterval(checkFailedSync, FAILED_SYNC_CHECK_INTERVAL_MS),
  ];
  return () => timers.forEach(timer => clearInterval(timer));
}
