export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Calls every listener synchronously and resolves once all of them have settled. */
    async emit(value) {
      await Promise.all([...listeners].map(listener => listener(value)));
    },
    hasListeners: () => listeners.size > 0,
  };
}
