import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';

export function CountryLabel({ country }) {
  const isLargeText = useIsLargeText();
  const callingPrefix = `+${country.callingCode}`;

  return (
    <View style={[styles.fill, !isLargeText && styles.row]}>
      <AppText style={!isLargeText && styles.fill}>{country.name}</AppText>
      <AppText tone="secondary" isLeftToRight>
        {callingPrefix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
