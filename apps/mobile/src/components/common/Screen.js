import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/**
 * A screen's content and its `footer` of actions, inside the navigator's ScreenFrame. The footer is
 * fixed above the keyboard. At large text it would cover the content, so it scrolls with it.
 */
export function Screen({ children, footer, isScrollable = true, scrollProps, contentStyle }) {
  const isLargeText = useIsLargeText();
  const isFooterInContent = isScrollable && isLargeText;
  const hasFooter = Boolean(footer);

  return (
    <View style={styles.fill}>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}
          {...scrollProps}
        >
          {children}
          {hasFooter && isFooterInContent && <View style={styles.scrollingFooter}>{footer}</View>}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
      )}
      {hasFooter && !isFooterInContent && <View style={styles.fixedFooter}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.base, padding: spacing.base },
  scrollContent: { flexGrow: 1 },
  scrollingFooter: { gap: spacing.sm, marginTop: 'auto' },
  fixedFooter: { gap: spacing.sm, padding: spacing.base, paddingTop: spacing.md },
});
