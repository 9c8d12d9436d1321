import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useFormatters } from '../hooks/useFormatters';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTheme } from '../hooks/useTheme';

const MAX_LABEL_FONT_SCALE = 1.7;
const BADGE_MIN_WIDTH_POINTS = 18;
// `tab` maps to no VoiceOver trait, so iOS would read the item as static text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBarItem({ icon, title, unreadCount = 0, isSelected, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const hasBadge = unreadCount > 0;

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={hasBadge ? t('navigation.unreadTab', { title, count: unreadCount }) : title}
      onPress={onPress}
      style={[styles.item, !isLargeText && styles.equalWidth]}
    >
      <View
        style={[styles.indicator, { backgroundColor: isSelected ? colors.primary : colors.card }]}
      >
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? colors.onPrimary : colors.textSecondary}
        />
        {hasBadge && (
          <View style={[styles.badge, { backgroundColor: colors.error }]}>
            <AppText
              variant="caption"
              maxFontScale={1}
              isBold
              isCentered
              style={{ color: colors.card }}
            >
              {formatNumber(unreadCount)}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        tone={isSelected ? 'accent' : 'secondary'}
        maxFontScale={MAX_LABEL_FONT_SCALE}
        isBold
        isCentered
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  equalWidth: { flexBasis: 0 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: spacing.sm,
    minWidth: BADGE_MIN_WIDTH_POINTS,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.round,
  },
});
