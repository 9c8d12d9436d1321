import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';

/** The base of every control: it dims while pressed and gives light haptic feedback. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const language = useLanguage();

  function handlePress() {
    impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role={role}
      accessibilityLanguage={language}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
