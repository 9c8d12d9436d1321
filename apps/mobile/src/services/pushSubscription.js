/** Opens the push channel and syncs on each of its events. Returns a function that closes it. */
export function subscribeToPush({ device, api, sync, contact }) {
  const pushChannel = device.createPushChannel({
    url: `${device.apiUrl.replace(/^http/, 'ws')}/push`,
    getAccessToken: api.refreshAccessToken,
  });

  async function handleMessage(message) {
    sync.flushResponseQueue();
    await sync.syncPlan();
    // An open thread marks itself read when its messages load, so they load after the sync has
    // raised the notification.
    if (message.type === 'contact_reply') contact.invalidateMessages(message.threadId);
  }

  const unsubscribeFromMessages = pushChannel.onMessage(handleMessage);
  // The server does not repeat the messages that were sent while the channel was disconnected.
  const unsubscribeFromReconnects = pushChannel.onReconnect(sync.syncAll);
  pushChannel.register();

  return () => {
    unsubscribeFromMessages();
    unsubscribeFromReconnects();
    pushChannel.unregister();
  };
}
