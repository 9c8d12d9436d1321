/** Creates the clock of all study timing: the device's, corrected to the server's. */
export function createClock({ device, stores }) {
  const getOffsetMs = () => stores.plan.getState().clockOffsetMs;
  return {
    getNowMs: () => device.clock.getNowMs() - getOffsetMs(),
    getTimeZone: () => device.clock.getTimeZone(),
    convertToDeviceMs: serverMs => serverMs + getOffsetMs(),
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
