/** Creates the permission in `state[permissionName]`. As on a phone, its dialog appears only once. */
export function createFakePermission(store, permissionName) {
  return {
    async getPermission() {
      return store.getState()[permissionName];
    },
    async requestPermission() {
      const state = store.getState();
      if (state[permissionName] === 'undetermined') {
        store.setState({ [permissionName]: state.permissionDialogResult });
      }
      return store.getState()[permissionName];
    },
  };
}
