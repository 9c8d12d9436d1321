import { StyleSheet, View } from 'react-native';
import { MIN_CONTROL_SIZE_POINTS, radii, spacing } from '../../../styles/layout';
import { useDevice } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

// Fits "12:30 AM", so that the times of adjacent fields have the same width.
const MIN_TIME_WIDTH_POINTS = 108;

/** Shows the wall-clock time `value` ("HH:mm"), and the system's time picker while `isOpen`. */
export function TimeField({ icon, label, value, isOpen, onOpen, onClose, onChange }) {
  const { TimePicker } = useDevice().components;
  const { colors, colorScheme } = useTheme();
  const { formatClockTime } = useFormatters();
  const language = useLanguage();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <Touchable
        aria-expanded={isOpen}
        onPress={isOpen ? onClose : onOpen}
        style={isLargeText ? styles.column : styles.row}
      >
        {!isLargeText && <IconCircle name={icon} />}
        <AppText style={!isLargeText && styles.labelInRow}>{label}</AppText>
        <View style={[styles.time, { backgroundColor: colors.accentSurface }]}>
          <AppText variant="subheading" tone="accent" isCentered>
            {formatClockTime(value)}
          </AppText>
        </View>
      </Touchable>
      {isOpen && (
        <TimePicker
          value={value}
          language={language}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_CONTROL_SIZE_POINTS,
  },
  column: { gap: spacing.sm },
  labelInRow: { flex: 1 },
  time: { minWidth: MIN_TIME_WIDTH_POINTS, padding: spacing.md, borderRadius: radii.control },
});
