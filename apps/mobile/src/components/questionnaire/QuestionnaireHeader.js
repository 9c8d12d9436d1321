import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { Header } from '../common/Header';
import { StepIndicator } from '../common/StepIndicator';
import { CountdownBadge } from './CountdownBadge';

/** Closing asks for no confirmation, because the draft is kept and Home leads back to it. */
export function QuestionnaireHeader({ stepIndex, stepCount, deadlineMs }) {
  const navigation = useNavigation();

  return (
    <Header onClose={navigation.goBack}>
      <StepIndicator stepIndex={stepIndex} stepCount={stepCount} style={styles.stepIndicator} />
      <CountdownBadge deadlineMs={deadlineMs} style={styles.countdown} />
    </Header>
  );
}

const styles = StyleSheet.create({
  stepIndicator: { flex: 1 },
  countdown: { marginHorizontal: spacing.md },
});
