import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconListItem({ icon, text }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.withoutIcon]}>
      {!isLargeText && <Icon name={icon} color={colors.accent} />}
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  withoutIcon: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
