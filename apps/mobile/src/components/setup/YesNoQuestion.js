import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { OptionRow } from '../common/OptionRow';

/** `value` is 'yes', 'no', or null while unanswered. */
export function YesNoQuestion({ question, value, onChange }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const labelsByAnswer = { yes: t('setup.eligibility.yes'), no: t('setup.eligibility.no') };

  return (
    <Card>
      <AppText isBold>{question}</AppText>
      <View
        role="radiogroup"
        aria-label={question}
        style={[styles.options, !isLargeText && styles.row]}
      >
        {Object.entries(labelsByAnswer).map(([answer, label]) => (
          <OptionRow
            key={answer}
            label={label}
            accessibilityHint={question}
            isSelected={value === answer}
            onPress={() => onChange(answer)}
            style={!isLargeText && styles.optionInRow}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  optionInRow: { flex: 1 },
});
