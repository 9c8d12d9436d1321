import { createPushChannel } from '../../src/device/pushChannel';

/** A browser cannot set a WebSocket's headers, so the dev API takes the token as the subprotocol. */
class BrowserWebSocket extends WebSocket {
  constructor(url, protocols, { headers }) {
    super(url, headers.Authorization.replace('Bearer ', ''));
  }
}

/** Forwards the API's push messages to the fake channel, which the dev panel also emits on. */
export function createPreviewPushChannel(fakeDevice, options) {
  const fakeChannel = fakeDevice.createPushChannel();
  const serverChannel = createPushChannel({ ...options, WebSocket: BrowserWebSocket });
  serverChannel.onMessage(fakeDevice.controls.emitPushMessage);
  serverChannel.onReconnect(fakeDevice.controls.emitPushReconnect);

  return {
    ...fakeChannel,
    register() {
      fakeChannel.register();
      serverChannel.register();
    },
    unregister() {
      fakeChannel.unregister();
      serverChannel.unregister();
    },
  };
}
