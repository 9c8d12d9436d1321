/** Creates the storage whose items are in `state[storageName]`. */
export function createFakeStorage(store, storageName) {
  function getItems(operation) {
    const state = store.getState();
    if (state.storageFailures[storageName]?.includes(operation)) {
      throw new Error(`Simulated ${operation} failure of ${storageName}`);
    }
    return state[storageName];
  }

  return {
    async getItem(key) {
      return getItems('read')[key] ?? null;
    },
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`The value for key ${key} must be a string, not ${typeof value}`);
      }
      store.setState({ [storageName]: { ...getItems('write'), [key]: value } });
    },
    async removeItem(key) {
      const { [key]: removedValue, ...remainingItems } = getItems('write');
      store.setState({ [storageName]: remainingItems });
    },
  };
}
