import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from '../../../src/device/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });
const props = { value: '08:00', onChange: jest.fn(), onClose: jest.fn() };
let pickerProps;

beforeEach(() => {
  jest.clearAllMocks();
  render(<TimePicker {...props} language="de" colorScheme="dark" />);
  [pickerProps] = nativePicker.mock.lastCall;
});

test('shows the value as a UTC time', () => {
  expect(pickerProps).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2020-01-01T08:00:00Z'),
  });
});

test('reports the chosen time as HH:mm', () => {
  pickerProps.onValueChange({}, new Date('2020-01-01T00:05:00Z'));

  expect(props.onChange).toHaveBeenCalledWith('00:05');
});

if (Platform.OS === 'android') {
  test.each(['onValueChange', 'onDismiss'])('calls onClose after %s', handlerName => {
    pickerProps[handlerName]({}, new Date(0));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reset the open dialog when its handlers change', () => {
    screen.rerender(<TimePicker value="08:00" onChange={jest.fn()} onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test("matches the spinner to the app's appearance", () => {
    expect(pickerProps).toMatchObject({ display: 'spinner', locale: 'de', themeVariant: 'dark' });
  });
}
