import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useCardStyle } from '../../hooks/useCardStyle';

export function Card({ style, ...viewProps }) {
  const cardStyle = useCardStyle();
  return <View style={[cardStyle, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
