import { StyleSheet, TextInput } from 'react-native';

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function createFakeTimePicker(store) {
  return function FakeTimePicker({ value, onChange, onClose }) {
    function handleChangeText(text) {
      if (!CLOCK_TIME_PATTERN.test(text)) return;
      onChange(text);
      // Android's dialog closes with the choice, whereas iOS's spinner stays open.
      if (store.getState().platform === 'android') onClose();
    }

    return (
      <TextInput
        testID="time-picker"
        aria-label="Time (HH:mm)"
        defaultValue={value}
        onChangeText={handleChangeText}
        style={styles.input}
      />
    );
  };
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    borderRadius: 12,
    backgroundColor: '#EFEFF0',
    color: '#3E3E3E',
    fontSize: 22,
    textAlign: 'center',
  },
});
