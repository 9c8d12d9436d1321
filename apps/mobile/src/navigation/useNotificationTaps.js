import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '../context/ServicesContext';

const MODAL_ROUTE_NAMES = ['Questionnaire', 'Summary'];

/** Replaces an open modal, because iOS would present a route above it as a second modal. */
function openRoute(navigationRef, name, params) {
  Keyboard.dismiss();
  if (MODAL_ROUTE_NAMES.includes(navigationRef.getCurrentRoute().name)) {
    navigationRef.dispatch(StackActions.replace(name, params));
  } else {
    navigationRef.navigate(name, params, { pop: true });
  }
}

function handleTap(navigationRef, { type, promptId, threadId }) {
  const visiblePromptId = navigationRef.getCurrentRoute().params?.promptId;
  if (type === 'prompt' && promptId !== visiblePromptId) {
    openRoute(navigationRef, 'Questionnaire', { promptId, isNotificationTap: true });
  }
  if (type === 'contact_reply') {
    openRoute(navigationRef, 'Thread', { threadId });
  }
}

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationTaps(navigationRef) {
  const { notifications } = useDevice();

  useEffect(
    () => notifications.subscribeToTaps(data => handleTap(navigationRef, data)),
    [notifications, navigationRef]
  );
}
