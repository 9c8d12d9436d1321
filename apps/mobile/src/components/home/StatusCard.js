import { StyleSheet, View } from 'react-native';
import { OUTLINE_WIDTH_POINTS, spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconCircle } from '../common/IconCircle';

/** `children` follow the title and `action` spans the card. `outlineColor` marks it as urgent. */
export function StatusCard({ icon, title, outlineColor, action, children }) {
  const isLargeText = useIsLargeText();

  return (
    <Card style={outlineColor && { borderWidth: OUTLINE_WIDTH_POINTS, borderColor: outlineColor }}>
      <View style={styles.row}>
        {!isLargeText && <IconCircle name={icon} />}
        <View style={styles.texts}>
          <AppText role="heading" isBold>
            {title}
          </AppText>
          {children}
        </View>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
