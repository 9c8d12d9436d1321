export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Calls every listener synchronously and resolves once all of them have settled. */
    async notifyListeners(value) {
      await Promise.all([...listeners].map(listener => listener(value)));
    },
    hasListeners: () => listeners.size > 0,
  };
}
