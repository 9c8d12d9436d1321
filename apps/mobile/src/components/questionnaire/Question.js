import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from '../common/AppText';

export function Question({ text, hint, variant = 'subheading' }) {
  return (
    <View style={styles.question}>
      <AppText role="heading" variant={variant}>
        {text}
      </AppText>
      {Boolean(hint) && <AppText tone="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
});
