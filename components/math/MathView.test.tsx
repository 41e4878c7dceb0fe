import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { MathView } from './MathView';

/** The 20 digits are 180 wide at the minimum size. */
function renderDigits({ overflow, width }) {
  render(<MathView testID="math" latex={'1234567890'.repeat(2)} size={30} color="black" overflow={overflow} />);
  fireEvent(screen.getByTestId('math').children[0], 'layout', { nativeEvent: { layout: { width } } });
}

it('exposes its accessibility label', () => {
  render(<MathView latex="x^{2}" size={20} color="black" accessibilityLabel="x squared" />);
  expect(screen.getByLabelText('x squared')).toBeOnTheScreen();
});

it.each([
  { width: 200, expected: 0 },
  { width: 100, expected: 1 },
])('scrolls only when the minimum size does not fit: width $width', ({ width, expected }) => {
  renderDigits({ overflow: 'scroll', width });
  expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(expected);
});

it.each(['shrink', 'scroll'])('ends clipped math with an ellipsis: %s', (overflow) => {
  renderDigits({ overflow, width: 100 });
  expect(screen.getByTestId('overflow-dots')).toBeVisible();
});
