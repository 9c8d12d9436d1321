import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { defaultIcon: 'information-circle', colorToken: 'accent', surfaceToken: 'accentSurface' },
  success: {
    defaultIcon: 'checkmark-circle',
    colorToken: 'success',
    surfaceToken: 'successSurface',
  },
  error: { defaultIcon: 'alert-circle', colorToken: 'error', surfaceToken: 'errorSurface' },
};

export function Notice({ tone = 'info', icon, title, body, actionLabel, onAction, children }) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { defaultIcon, colorToken, surfaceToken } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[surfaceToken] }]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        style={[styles.message, !isLargeText && styles.row]}
      >
        <Icon name={icon ?? defaultIcon} color={colors[colorToken]} />
        <View style={[styles.texts, !isLargeText && styles.textsInRow]}>
          {Boolean(title) && <AppText isBold>{title}</AppText>}
          {Boolean(body) && <AppText variant="label">{body}</AppText>}
        </View>
      </View>
      {children}
      {Boolean(onAction) && <Button variant="secondary" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.base, borderRadius: radii.card },
  message: { alignItems: 'flex-start', gap: spacing.md },
  row: { flexDirection: 'row' },
  texts: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.xs },
  textsInRow: { flex: 1 },
});
