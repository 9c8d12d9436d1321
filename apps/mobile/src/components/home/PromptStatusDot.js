import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DOT_SIZE_POINTS = 36;
const APPEARANCES_BY_STATE = {
  answered: { icon: 'checkmark-sharp', colorToken: 'card', surfaceToken: 'success' },
  expired: { icon: 'remove', colorToken: 'textSecondary', surfaceToken: 'track' },
  open: { icon: 'notifications', colorToken: 'onPrimary', surfaceToken: 'primary' },
};

export function PromptStatusDot({ prompt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { icon, colorToken, surfaceToken } = APPEARANCES_BY_STATE[prompt.state];

  return (
    <View accessible role="listitem" style={isLargeText ? styles.row : styles.column}>
      <View style={[styles.dot, { backgroundColor: colors[surfaceToken] }]}>
        <Icon name={icon} size={iconSizes.small} color={colors[colorToken]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="caption" isBold isCentered={!isLargeText}>
          {t(`home.today.states.${prompt.state}`)}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered={!isLargeText}>
          {formatTime(prompt.scheduledAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.xs, minWidth: '25%', paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, width: '100%' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOT_SIZE_POINTS,
    height: DOT_SIZE_POINTS,
    borderRadius: radii.round,
  },
  texts: { flexShrink: 1 },
});
