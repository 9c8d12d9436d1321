import { createStore } from 'zustand/vanilla';
import { createStorageEntry } from './storageEntry';
import { ignoreStorageError } from './storageError';

/**
 * Creates a zustand store that is kept in `storage`. zustand's `persist` middleware is not used
 * because it publishes a change before writing it, and the response queue needs the opposite order.
 */
export function createPersistedStore(storage, name, initialState) {
  const store = createStore(() => initialState);
  const entry = createStorageEntry(storage, name);
  let lastOperation = Promise.resolve();

  function runInOrder(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  function loadState() {
    return runInOrder(async () =>
      store.setState({ ...initialState, ...(await entry.readValue()) })
    );
  }

  /**
   * Writes `getChanges(state)`, then publishes it. A failed write rejects and changes nothing,
   * unless `isWriteOptional` is set.
   */
  function commitState(getChanges, { isWriteOptional = false } = {}) {
    return runInOrder(async () => {
      const changes = getChanges(store.getState());
      const write = entry.writeValue({ ...store.getState(), ...changes });
      await (isWriteOptional ? write.catch(ignoreStorageError) : write);
      store.setState(changes);
    });
  }

  /**
   * Publishes `changes` at once, then writes. After a failed write the app continues from memory,
   * and the next write stores the whole state.
   */
  function updateState(changes) {
    store.setState(changes);
    return runInOrder(() => entry.writeValue(store.getState())).catch(ignoreStorageError);
  }

  return {
    ...store,
    loadState,
    commitState,
    updateState,
    resetState: () => updateState(initialState),
  };
}
