import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS, spacing } from '../../../styles/layout';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';

// The header does not scroll, so its title must leave room for the content.
const MAX_TITLE_FONT_SCALE = 1.5;
const BRAND_MARK_SIZE_POINTS = 36;

/** Replaces the native header, which truncates its title. `children` follow the title. */
export function Header({ title, hasBrandMark = false, onBack, onClose, children }) {
  const { t } = useTranslation();
  const hasButton = Boolean(onBack ?? onClose);

  return (
    <View style={[styles.header, hasButton ? styles.withButton : styles.withoutButton]}>
      {onBack && (
        <IconButton
          icon="arrow-back"
          isDirectional
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
      )}
      {hasBrandMark && <BrandMark size={BRAND_MARK_SIZE_POINTS} />}
      {Boolean(title) && (
        <AppText
          role="heading"
          variant={hasButton ? 'subheading' : 'title'}
          maxFontScale={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_CONTROL_SIZE_POINTS + spacing.sm,
    paddingBottom: spacing.xs,
  },
  withButton: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  withoutButton: { gap: spacing.md, paddingHorizontal: spacing.base, paddingTop: spacing.base },
  title: { flex: 1 },
});
