import { createEmitter } from './emitter';
import { createFakePermission } from './fakePermission';

function omitId(notifications, id) {
  return notifications.filter(notification => notification.id !== id);
}

export function createFakeNotifications(store, clock) {
  const permission = createFakePermission(store, 'notificationPermission');
  const taps = createEmitter();

  function removeScheduled(id) {
    store.setState(state => ({ scheduledNotifications: omitId(state.scheduledNotifications, id) }));
  }

  function removePresented(id) {
    store.setState(state => ({ presentedNotifications: omitId(state.presentedNotifications, id) }));
  }

  function presentNotification(notification) {
    removeScheduled(notification.id);
    if (store.getState().notificationPermission !== 'granted') return;
    store.setState(state => ({
      presentedNotifications: [
        ...omitId(state.presentedNotifications, notification.id),
        notification,
      ],
    }));
  }

  function deliverDueNotifications() {
    for (const notification of store.getState().scheduledNotifications) {
      if (notification.triggerAtMs <= clock.getNowMs()) presentNotification(notification);
    }
  }

  async function scheduleNotification(notification) {
    const { id, triggerAtMs } = notification;
    const { platform, scheduledNotifications } = store.getState();
    if (triggerAtMs === null) {
      presentNotification(notification);
      return;
    }
    if (triggerAtMs <= clock.getNowMs()) {
      // iOS rejects a past trigger, and Android drops it without an error.
      if (platform === 'ios') throw new Error(`triggerAtMs ${triggerAtMs} is in the past`);
      return;
    }
    store.setState({
      scheduledNotifications: [...omitId(scheduledNotifications, id), notification].sort(
        (first, second) => first.triggerAtMs - second.triggerAtMs
      ),
    });
  }

  function subscribeToTaps(listener) {
    const unsubscribe = taps.addListener(listener);
    const { coldStartTapData } = store.getState();
    if (coldStartTapData) {
      store.setState({ coldStartTapData: null });
      listener(coldStartTapData);
    }
    return unsubscribe;
  }

  /** Without a subscriber the app is not running, so the tap waits for the next launch. */
  async function emitNotificationTap(data) {
    if (!taps.hasListeners()) store.setState({ coldStartTapData: data });
    store.setState({ isAppActive: true });
    await taps.notifyListeners(data);
  }

  async function tapNotification(id) {
    const notification = store.getState().presentedNotifications.find(item => item.id === id);
    if (!notification) throw new Error(`No presented notification has id ${id}`);
    removePresented(id);
    await emitNotificationTap(notification.data);
  }

  return {
    adapter: {
      configureChannels: async () => {},
      ...permission,
      async canScheduleExactAlarms() {
        const { platform, exactAlarmsAllowed } = store.getState();
        return platform === 'android' ? exactAlarmsAllowed : null;
      },
      scheduleNotification,
      cancelNotification: async id => removeScheduled(id),
      listScheduledIds: async () => store.getState().scheduledNotifications.map(({ id }) => id),
      listPresentedIds: async () => store.getState().presentedNotifications.map(({ id }) => id),
      dismissNotification: async id => removePresented(id),
      subscribeToTaps,
    },
    controls: { deliverDueNotifications, tapNotification, emitNotificationTap },
  };
}
