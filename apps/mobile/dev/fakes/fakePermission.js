/** Creates the permission in `state[permissionName]`. As on a phone, its dialog appears only once. */
export function createFakePermission(store, permissionName) {
  return {
    async get() {
      return store.getState()[permissionName];
    },
    async request() {
      const state = store.getState();
      if (state[permissionName] === 'undetermined') {
        store.setState({ [permissionName]: state.permissionDialogResult });
      }
      return store.getState()[permissionName];
    },
  };
}
