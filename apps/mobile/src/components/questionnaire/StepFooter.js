import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../common/Button';

/** Each parameter holds the props of a Button. `secondaryButton` is optional. */
export function StepFooter({ primaryButton, secondaryButton }) {
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Boolean(secondaryButton) && (
        <Button variant="secondary" style={!isLargeText && styles.secondary} {...secondaryButton} />
      )}
      <Button style={!isLargeText && styles.primary} {...primaryButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flexDirection: 'column-reverse', gap: spacing.sm },
  secondary: { minWidth: '28%' },
  primary: { flex: 1 },
});
