/** A call that iOS or Android rejected. */
class NotificationError extends Error {
  constructor(methodName, cause) {
    super(`The notification call ${methodName} failed: ${cause.message}`, { cause });
    this.name = 'NotificationError';
  }
}

/** The rejection handler of a call that must not stop a sync, and that a later one repeats. */
export function ignoreNotificationError(error) {
  if (!(error instanceof NotificationError)) throw error;
}

/** Wraps the device's `notifications`, so that every native failure is a NotificationError. */
export function createNotificationSystem(notifications) {
  function wrapMethod(methodName) {
    return async argument => {
      try {
        return await notifications[methodName](argument);
      } catch (error) {
        throw new NotificationError(methodName, error);
      }
    };
  }

  return {
    configureChannels: wrapMethod('configureChannels'),
    getPermission: wrapMethod('getPermission'),
    requestPermission: wrapMethod('requestPermission'),
    canScheduleExactAlarms: wrapMethod('canScheduleExactAlarms'),
    scheduleNotification: wrapMethod('scheduleNotification'),
    cancelNotification: wrapMethod('cancelNotification'),
    listScheduledIds: wrapMethod('listScheduledIds'),
    listPresentedIds: wrapMethod('listPresentedIds'),
    dismissNotification: wrapMethod('dismissNotification'),
  };
}
