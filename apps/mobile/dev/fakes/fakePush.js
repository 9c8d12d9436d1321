import { createEmitter } from './emitter';

export function createFakePush(store) {
  const registeredChannels = new Set();

  function createPushChannel() {
    const emitters = { message: createEmitter(), reconnect: createEmitter() };
    return {
      register() {
        registeredChannels.add(emitters);
      },
      unregister() {
        registeredChannels.delete(emitters);
      },
      onMessage: emitters.message.addListener,
      onReconnect: emitters.reconnect.addListener,
    };
  }

  async function emitEvent(eventName, value) {
    if (store.getState().isAirplaneMode) return;
    await Promise.all(
      [...registeredChannels].map(emitters => emitters[eventName].notifyListeners(value))
    );
  }

  return {
    createPushChannel,
    controls: {
      emitPushMessage: message => emitEvent('message', message),
      emitPushReconnect: () => emitEvent('reconnect'),
      getIsPushRegistered: () => registeredChannels.size > 0,
    },
  };
}
