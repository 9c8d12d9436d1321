import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { iconSizes, radii, spacing } from '../../../styles/layout';
import { useCardStyle } from '../../hooks/useCardStyle';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconCircle } from '../common/IconCircle';
import { Touchable } from '../common/Touchable';
import { MessageText } from './MessageText';

const MAX_EXCERPT_LENGTH = 70;

function getExcerpt(body) {
  const codePoints = [...body.replace(/\s+/g, ' ')];
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('').trim();
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function ThreadRow({ thread, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const cardStyle = useCardStyle();
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress} style={[cardStyle, styles.row]}>
      {!isLargeText && <IconCircle name={thread.unread ? 'mail-unread' : 'chatbubble-outline'} />}
      <View style={styles.texts}>
        <MessageText isBold>{thread.subject}</MessageText>
        <MessageText variant="label" tone={thread.unread ? 'primary' : 'secondary'}>
          {getExcerpt(thread.lastMessageBody) || t('contact.list.photoOnly')}
        </MessageText>
        <View style={styles.details}>
          {thread.unread && (
            <View style={[styles.badge, { backgroundColor: colors.accent }]}>
              <AppText variant="caption" isBold style={{ color: colors.card }}>
                {t('contact.list.unread')}
              </AppText>
            </View>
          )}
          <AppText variant="caption" tone="secondary">
            {formatDateTime(thread.lastMessageAt)}
          </AppText>
        </View>
      </View>
      <Icon
        name="chevron-forward"
        isDirectional
        size={iconSizes.small}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.control,
  },
});
