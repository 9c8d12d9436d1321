import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/**
 * A screen's content and its `footer` of actions, inside the navigator's ScreenFrame. The footer is
 * fixed above the keyboard. At large text it would cover the content, so it scrolls with it.
 */
export function Screen({ children, footer, scrollProps, contentStyle }) {
  const isLargeText = useIsLargeText();
  const hasFooter = Boolean(footer);

  return (
    <View style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollProps}
      >
        {children}
        {hasFooter && isLargeText && <View style={styles.scrollingFooter}>{footer}</View>}
      </ScrollView>
      {hasFooter && !isLargeText && <View style={styles.fixedFooter}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.base, padding: spacing.base },
  scrollingFooter: { gap: spacing.sm, marginTop: 'auto' },
  fixedFooter: { gap: spacing.sm, padding: spacing.base, paddingTop: spacing.md },
});
