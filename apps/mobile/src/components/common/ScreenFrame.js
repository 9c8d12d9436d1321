import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';

/**
 * The navigators wrap each route in this frame: gradient, direction, safe areas and keyboard
 * avoidance. It starts at the top of the window, so it needs no `keyboardVerticalOffset`.
 * KeyboardAvoidingView misses a keyboard that opened before it mounted, so dismiss the keyboard
 * before pushing a route.
 */
export function ScreenFrame({ children, hasTabBar = false }) {
  const { colors } = useTheme();
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    marginTop: insets.top,
    marginBottom: hasTabBar ? 0 : insets.bottom,
    marginHorizontal: Math.max(insets.left, insets.right),
  };

  return (
    <View style={[styles.fill, { direction }]}>
      <LinearGradient colors={colors.screenGradient} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaStyle]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
