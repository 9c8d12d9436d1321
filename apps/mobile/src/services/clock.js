import { MAX_CLOCK_OFFSET_MINUTES, MS_PER_MINUTE, MS_PER_SECOND } from '@nosenote/domain';

// The monotonic clock stops during sleep, which therefore looks like a forward jump. The narrow
// tolerance admits a switch to automatic time, and almost no sleep of a similar length.
const FORWARD_JUMP_TOLERANCE_MS = 5 * MS_PER_SECOND;
const BACKWARD_JUMP_TOLERANCE_MS = 2 * MS_PER_MINUTE;

function isClockCorrection({ offsetMs, jumpMs }) {
  if (Math.abs(offsetMs) <= MAX_CLOCK_OFFSET_MINUTES * MS_PER_MINUTE) return false;
  const toleranceMs = jumpMs > 0 ? FORWARD_JUMP_TOLERANCE_MS : BACKWARD_JUMP_TOLERANCE_MS;
  return Math.abs(offsetMs + jumpMs) <= toleranceMs;
}

/** Creates the clock of all study timing: the device's, corrected to the server's. */
export function createClock({ device, stores }) {
  const getOffsetMs = () => stores.plan.getState().clockOffsetMs;
  const getMonotonicOriginMs = () => device.clock.getNowMs() - device.clock.getMonotonicMs();
  let lastOriginMs = getMonotonicOriginMs();

  /** Updates the offset, without the network, if a wrong clock was corrected since the last call. */
  function detectCorrection() {
    const originMs = getMonotonicOriginMs();
    const jumpMs = Math.round(originMs - lastOriginMs);
    lastOriginMs = originMs;
    const offsetMs = getOffsetMs();
    if (isClockCorrection({ offsetMs, jumpMs })) {
      stores.plan.updateState({ clockOffsetMs: offsetMs + jumpMs });
    }
  }

  return {
    getNowMs: () => device.clock.getNowMs() - getOffsetMs(),
    getTimeZone: () => device.clock.getTimeZone(),
    convertToDeviceMs: serverMs => serverMs + getOffsetMs(),
    detectCorrection,
  };
}

/**
 * Returns the clock offset (device minus server) after a request. The server read `serverMs` between
 * the device times `sentAtMs` and `receivedAtMs`, which bounds the offset. Clamping to those bounds
 * means that a slow reply, or one received after the app was suspended, cannot delay a prompt.
 */
export function estimateClockOffsetMs({ previousOffsetMs, sentAtMs, receivedAtMs, serverMs }) {
  const minOffsetMs = sentAtMs - serverMs;
  const maxOffsetMs = receivedAtMs - serverMs;
  return Math.min(Math.max(previousOffsetMs, minOffsetMs), maxOffsetMs);
}
