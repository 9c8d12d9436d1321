import { CODE_RESEND_INTERVAL_SECONDS, MS_PER_SECOND } from '@nosenote/domain';
import { useDerivedState } from './useDerivedState';

function selectResendDelaySeconds({ stores, clock }) {
  const { pendingSignIn } = stores.preferences.getState();
  if (!pendingSignIn) return 0;
  const elapsedSeconds = (clock.getNowMs() - pendingSignIn.requestedAtMs) / MS_PER_SECOND;
  // A negative value means that the clock was set back. The server still enforces the interval.
  if (elapsedSeconds < 0) return 0;
  return Math.max(0, Math.ceil(CODE_RESEND_INTERVAL_SECONDS - elapsedSeconds));
}

/** Returns the whole seconds until the number of `pendingSignIn` may request another code. */
export function useResendDelaySeconds() {
  return useDerivedState(selectResendDelaySeconds);
}
