import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" tone="secondary" isBold>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
});
