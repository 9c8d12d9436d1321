import { StyleSheet } from 'react-native';

/** Returns the `direction` style that `element` inherits, as the native layout resolves it. */
export function getLayoutDirection(element) {
  const isHostElement = typeof element.type === 'string';
  const direction = isHostElement && StyleSheet.flatten(element.props.style)?.direction;
  return direction || getLayoutDirection(element.parent);
}
