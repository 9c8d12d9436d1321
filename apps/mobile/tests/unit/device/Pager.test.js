import { render, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';
import { Pager } from '../../../src/device/Pager';

const getPagerView = () => screen.UNSAFE_getByType(PagerView);

test.each([
  ['initialPage', 2],
  ['scrollEnabled', false],
  ['layoutDirection', 'ltr'],
])('sets %s to %s for pageIndex 2', (propName, expectedValue) => {
  render(<Pager pageIndex={2} />);

  expect(getPagerView().props[propName]).toBe(expectedValue);
});

test('moves to a new pageIndex without animation', () => {
  render(<Pager pageIndex={0} />);
  const setPageWithoutAnimation = jest.spyOn(getPagerView().instance, 'setPageWithoutAnimation');

  screen.rerender(<Pager pageIndex={3} />);

  expect(setPageWithoutAnimation).toHaveBeenCalledWith(3);
});
