import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/layout';
import { AppText } from './AppText';
import { Card } from './Card';

export function TitledCard({ title, children }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.base },
});
