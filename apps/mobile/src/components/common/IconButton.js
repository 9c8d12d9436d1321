import { StyleSheet } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS, radii } from '../../../styles/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  isDirectional,
  isDisabled,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} isDirectional={isDirectional} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_CONTROL_SIZE_POINTS,
    minHeight: MIN_CONTROL_SIZE_POINTS,
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.4 },
});
