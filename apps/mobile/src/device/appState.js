import { AppState } from 'react-native';

// iOS reports 'inactive' while a permission dialog or Control Center covers the visible app.
const FOREGROUND_STATES = ['active', 'inactive'];

function getIsActive() {
  return FOREGROUND_STATES.includes(AppState.currentState);
}

function subscribeToChanges(listener) {
  let wasActive = getIsActive();
  const subscription = AppState.addEventListener('change', state => {
    const isActive = FOREGROUND_STATES.includes(state);
    if (isActive === wasActive) return;
    wasActive = isActive;
    listener(isActive);
  });
  return () => subscription.remove();
}

export const appState = { getIsActive, subscribeToChanges };
