import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
