import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { iconSizes } from '../../../styles/layout';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicon. `isDirectional` mirrors it in a right-to-left layout. */
export function Icon({ name, size = iconSizes.medium, color, isDirectional = false }) {
  const { colors } = useTheme();
  const direction = useDirection();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={isDirectional && direction === 'rtl' && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
