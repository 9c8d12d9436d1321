import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // Unlike View, ActivityIndicator does not map `aria-label` to its native prop.
  return (
    <View accessible aria-label={t('common.loading')} style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
