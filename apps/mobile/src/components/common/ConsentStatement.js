import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from './AppText';
import { Card } from './Card';

export function ConsentStatement({ sections }) {
  return (
    <Card style={styles.statement}>
      {sections.map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText>{body}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
