import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The picker works in UTC, because Hermes's local Date methods miss a change of time zone.
function getPickerProps(clockTime) {
  return { mode: 'time', timeZoneName: 'UTC', value: new Date(`2020-01-01T${clockTime}:00Z`) };
}

function formatClockTime(date) {
  return date.toISOString().match(/T(\d\d:\d\d)/)[1];
}

function AndroidTimePicker({ value, onChange, onClose }) {
  const handleValueChange = useEffectEvent((event, date) => {
    onChange(formatClockTime(date));
    onClose();
  });
  const handleDismiss = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerProps(value),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    });
    return () => DateTimePickerAndroid.dismiss('time');
  }, [value]);

  return null;
}

function IosTimePicker({ value, onChange, language, colorScheme }) {
  return (
    <DateTimePicker
      {...getPickerProps(value)}
      display="spinner"
      locale={language}
      themeVariant={colorScheme}
      onValueChange={(event, date) => onChange(formatClockTime(date))}
    />
  );
}

export const TimePicker = Platform.select({ android: AndroidTimePicker, ios: IosTimePicker });
