import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useTheme } from '../../hooks/useTheme';
import { isolateLeftToRight } from '../../utils/bidi';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StatusCard } from './StatusCard';

function CountdownText({ deadlineMs }) {
  const { t } = useTranslation();
  const { text, accessibilityLabel, isLastMinute } = useCountdown(deadlineMs);

  return (
    <AppText
      role="timer"
      aria-label={accessibilityLabel}
      variant="title"
      tone={isLastMinute ? 'error' : 'accent'}
      style={styles.countdown}
    >
      {t('home.open.timeLeft', { time: isolateLeftToRight(text) })}
    </AppText>
  );
}

export function OpenPromptCard({ prompt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <StatusCard
      icon="notifications"
      title={prompt.isStarted ? t('home.open.startedTitle') : t('home.open.title')}
      outlineColor={colors.primary}
      action={
        <Button
          label={prompt.isStarted ? t('home.open.resume') : t('home.open.start')}
          onPress={() => navigation.navigate('Questionnaire', { promptId: prompt.id })}
        />
      }
    >
      <CountdownText deadlineMs={prompt.deadlineMs} />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
