import { render, screen } from '@testing-library/react-native';
import { RemoteImage } from '../../../src/device/RemoteImage';

test('passes the headers in an array source', () => {
  const source = {
    uri: 'https://api.example.org/photos/1',
    headers: { Authorization: 'Bearer a' },
  };

  render(<RemoteImage testID="photo" {...source} />);

  expect(screen.getByTestId('photo').props.source).toEqual([source]);
});
