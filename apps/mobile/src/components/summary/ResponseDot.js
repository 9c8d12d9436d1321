import { StyleSheet, View } from 'react-native';
import { palettes } from '../../../styles/colors';
import { radii } from '../../../styles/layout';
import { ScentLines } from './ScentLines';

// The primary gradient behind the dot is the same in both color schemes.
const { accent, card } = palettes.light;

/** One response: filled for a smell, hollow for a "nothing" report. */
export function ResponseDot({ isSmell, width }) {
  return (
    <View style={[styles.dot, isSmell ? styles.filled : styles.hollow, { width }]}>
      {isSmell && <ScentLines size="64%" color={accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.round,
  },
  filled: { backgroundColor: card },
  hollow: { borderWidth: 1.5, borderColor: accent },
});
