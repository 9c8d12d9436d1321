import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { OptionRow } from '../common/OptionRow';
import { ChoiceTile } from './ChoiceTile';

/**
 * A single choice among `options` of `{ value, label, illustration }`. They are tiles of equal size,
 * or rows at large text.
 */
export function ChoiceGroup({ label, options, selectedValue, onSelect, tileStyle }) {
  const isLargeText = useIsLargeText();

  function renderOption(option) {
    const radioProps = {
      label: option.label,
      isSelected: option.value === selectedValue,
      onPress: () => onSelect(option.value),
    };
    if (isLargeText) return <OptionRow key={option.label} {...radioProps} />;
    return (
      <ChoiceTile
        key={option.label}
        illustration={option.illustration}
        style={tileStyle}
        {...radioProps}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isLargeText && styles.grid]}>
      {options.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, marginBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
