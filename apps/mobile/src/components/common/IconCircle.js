import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

const DEFAULT_SIZE_POINTS = 40;
const ICON_SIZE_RATIO = 0.52;

export function IconCircle({ name, size = DEFAULT_SIZE_POINTS }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors.primaryGradient}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name={name} size={Math.round(size * ICON_SIZE_RATIO)} color={colors.onPrimary} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
