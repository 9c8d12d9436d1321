import { useSyncExternalStore } from 'react';

const REFRESH_INTERVAL_MS = 250;

function subscribeToInterval(listener) {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Shows the running device clock. `format` holds Intl.DateTimeFormat options. */
export function DeviceTime({ app, format }) {
  const { clock } = app.services.device;
  return useSyncExternalStore(subscribeToInterval, () =>
    new Date(clock.getNowMs()).toLocaleString('en-GB', { ...format, timeZone: clock.getTimeZone() })
  );
}
