import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { LANGUAGE_NAMES } from '../../utils/languageNames';
import { OptionRow } from './OptionRow';

export function LanguageList({ selectedLanguage, onSelect }) {
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" style={styles.grid}>
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <View key={language} style={[styles.cell, isLargeText && styles.fullWidthCell]}>
          <OptionRow
            label={name}
            language={language}
            accessibilityLanguage={language}
            isSelected={language === selectedLanguage}
            onPress={() => onSelect(language)}
            style={styles.option}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  fullWidthCell: { width: '100%' },
  option: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});
