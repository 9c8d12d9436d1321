import { StyleSheet, View } from 'react-native';
import { radii } from '../../../styles/layout';
import { useTheme } from '../../hooks/useTheme';
import { ScentLines } from './ScentLines';

/** One response on the primary gradient: filled for a smell, hollow for a "nothing" report. */
export function ResponseDot({ isSmell, width }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.dot,
        { width, borderColor: colors.onPrimary },
        isSmell && { backgroundColor: colors.onPrimary },
      ]}
    >
      {isSmell && <ScentLines size="70%" color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});
