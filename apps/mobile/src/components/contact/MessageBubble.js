import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, radii, spacing } from '../../../styles/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { MessageText } from './MessageText';
import { RemotePhoto } from './RemotePhoto';

const MIN_PHOTO_WIDTH_POINTS = 232;
const PHOTO_HEIGHT_POINTS = 184;

export function MessageBubble({ message, onOpenPhoto }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { author, body, photoKey, createdAt } = message;
  const isOutgoing = author === 'participant';

  return (
    <View style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View
        style={[
          styles.bubble,
          isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
          isLargeText && styles.fullWidthBubble,
          { backgroundColor: isOutgoing ? colors.primary : colors.card },
        ]}
      >
        {Boolean(photoKey) && (
          <RemotePhoto
            photoKey={photoKey}
            resizeMode="cover"
            onPress={() => onOpenPhoto(photoKey)}
            style={[styles.photo, { backgroundColor: colors.accentSurface }]}
          />
        )}
        {Boolean(body) && (
          <MessageText selectable tone={isOutgoing ? 'onPrimary' : 'primary'} style={styles.body}>
            {body}
          </MessageText>
        )}
      </View>
      <AppText variant="caption" tone="secondary" style={styles.caption}>
        {t(`contact.captions.${author}`, { time: formatDateTime(createdAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  outgoingMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    padding: spacing.xs,
    borderRadius: radii.card,
    boxShadow: CARD_SHADOW,
  },
  incomingBubble: { borderBottomStartRadius: spacing.xs },
  outgoingBubble: { borderBottomEndRadius: spacing.xs },
  fullWidthBubble: { maxWidth: '100%' },
  photo: {
    minWidth: MIN_PHOTO_WIDTH_POINTS,
    height: PHOTO_HEIGHT_POINTS,
    borderRadius: radii.card - spacing.xs,
    overflow: 'hidden',
  },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
