import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePrompts } from '../../hooks/usePrompts';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { PromptStatusDot } from './PromptStatusDot';

/** Shows only prompts that have fallen due, so that the next one cannot be anticipated. */
export function TodayPrompts() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { todayPrompts } = usePrompts();
  const hasPrompts = todayPrompts.length > 0;

  return (
    <View style={[styles.section, { borderColor: colors.divider }]}>
      <AppText variant="label" tone="secondary" isCentered={!(isLargeText && hasPrompts)}>
        {hasPrompts ? t('home.today.title') : t('home.today.empty')}
      </AppText>
      {hasPrompts && (
        <View role="list" style={styles.dots}>
          {todayPrompts.map(prompt => (
            <PromptStatusDot key={prompt.id} prompt={prompt} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
  dots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
});
