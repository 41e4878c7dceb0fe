import { screen } from '@testing-library/react-native';

import { renderCalculator } from '@/test/app/render-calculator';
import { pressControls } from '@/test/app/user-actions';

jest.mock('@/components/math-input/MathInput', () => ({
  MathInput({ value }) {
    if (value.text !== '') throw new Error('simulated render failure');
    return null;
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

it("replaces a screen that throws, without the error's message", async () => {
  await renderCalculator('1+1');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/simulated/)).toBeNull();
});

it('recovers from an input that cannot be rendered', async () => {
  await renderCalculator('1+1');
  await pressControls('Clear the input and try again');
  expect(screen.getByLabelText('Calculate')).toBeOnTheScreen();
});
