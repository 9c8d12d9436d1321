import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';

export function ScaleEndLabels({ scale }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="secondary">
        {t(`scales.${scale}.low`)}
      </AppText>
      <AppText variant="caption" tone="secondary" style={styles.highLabel}>
        {t(`scales.${scale}.high`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.base },
  highLabel: { marginStart: 'auto' },
});
