import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/render-app';
import { buildDefinition, createSeededStorage, readStoredData } from '@/test/store-helpers';
import { pressControls } from '@/test/user-actions';

it.each([
  { input: '1/3+1/6', labels: ['1', 'Divide', '3', 'Plus', '1', 'Divide', '6'], expected: '1 over 2' },
  { input: 'x^2+1=0', labels: ['x', 'Power', '2', 'Plus', '1', 'Equation', '0'], expected: 'i, minus i' },
  {
    input: '∫(x^2,x,0,3)',
    labels: ['Calculus', 'Definite integral', 'x', 'Power', '2', 'Move right', '0', 'Move right', '3'],
    expected: '9',
  },
  {
    input: 'lim(sin(x)/x,x,0)',
    labels: ['Calculus', 'Limit', 'Sine', 'x', 'Close bracket', 'Divide', 'x', 'Move right', '0'],
    expected: '1',
  },
  { input: 'f(3)', labels: ['Insert f', '3'], expected: '10' },
  { input: 'sin(30)', labels: ['Functions', 'Sine', '3', '0', 'Degrees'], expected: '1 over 2' },
  { input: '14', labels: ['7', 'Memory', 'Add to memory', 'Add to memory', 'Recall memory'], expected: '14' },
])('enters $input in $labels.length taps', async ({ input, labels, expected }) => {
  const { storage } = await renderApp({
    storage: createSeededStorage({ definitions: [buildDefinition('f(x)=x^2+1')] }),
  });
  await pressControls(...labels);
  await advanceTime(300);
  expect(readStoredData(storage, 'draft').input).toBe(input);
  expect(screen.getByTestId('result')).toHaveAccessibleName(`Result: ${expected}`);
});

it('commits x^2-5x+6=0 in 11 taps', async () => {
  const { storage } = await renderApp();
  await pressControls('x', 'Power', '2', 'Minus', '5', 'x', 'Plus', '6', 'Equation', '0', 'Calculate');
  expect(readStoredData(storage, 'history')).toMatchObject([{ input: 'x^2-5x+6=0', exactResult: '{2,3}' }]);
});

it('opens the steps of d/dx(sin(x)*x) in 8 taps', async () => {
  const { storage } = await renderApp();
  await pressControls('Calculus', 'Derivative', 'Sine', 'x', 'Close bracket', 'Times', 'x');
  await advanceTime(300);
  await pressControls('Steps');
  expect(readStoredData(storage, 'draft').input).toBe('d/dx(sin(x)*x)');
  expect(screen.getByText('Product rule')).toBeOnTheScreen();
});

it('saves a 2 × 2 matrix in 12 taps', async () => {
  const { storage } = await renderApp();
  await pressControls('Matrix', 'Matrix Editor', 'Row 1, column 1');
  await pressControls('1', 'Next', '2', 'Next', '3', 'Next', '4', 'Done', 'Save as A');
  expect(readStoredData(storage, 'definitions')).toMatchObject([{ name: 'A', body: '[[1,2],[3,4]]' }]);
});
