/** Creates a clock that can be set to any instant and keeps running from there. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
  };
}
