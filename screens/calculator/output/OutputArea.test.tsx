import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@/test/app/render-app';
import { renderCalculator } from '@/test/app/render-calculator';
import { readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

describe('a result', () => {
  it.each([
    { input: '1/3+1/6', expected: '= 0.5' },
    { input: 'sqrt(2)', expected: '≈ 1.414213562' },
    { input: 'x^2-5x+6=0', expected: '2 solutions' },
    { input: 'cos(x)=x', expected: /^approx\b/ },
    { input: 'x+1=x', expected: 'No solution' },
    { input: 'identity(10)', expected: '10 × 10 matrix' },
    { input: '1/0', expected: 'Undefined' },
    { input: 'r:=3/4', expected: 'Press = to save r' },
  ])('of $input shows "$expected"', async ({ input, expected }) => {
    await renderCalculator(input);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('does not count the families of a periodic solution', async () => {
    await renderCalculator('sin(x)=1/2');
    expect(screen.getByTestId('result')).not.toHaveTextContent(/\d solutions/);
  });

  it('is announced', async () => {
    await renderCalculator('6*7');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Result: 42');
  });

  it('opens Result Detail', async () => {
    const { getPathname } = await renderCalculator('6*7');
    await pressControls('Result: 42');
    expect(getPathname()).toBe('/result');
  });

  it('offers Details when steps are turned off', async () => {
    await renderCalculator('1/3+1/6', { data: { settings: { showSteps: false } } });
    expect(screen.getByLabelText('Details')).toBeOnTheScreen();
  });

  it('offers the other angle mode in one tap', async () => {
    await renderCalculator('sin(30)');
    fireEvent.press(screen.getByText(/Switch to DEG/));
    await advanceTime(300);
    expect(screen.getByLabelText('Result: 1 over 2')).toBeOnTheScreen();
  });
});

describe('the Exact/Decimal toggle', () => {
  it('puts the decimal first, marked as rounded', async () => {
    await renderCalculator('2/3');
    await pressControls('Decimal');
    expect(screen.getByLabelText('Result: approximately 0.6666666667')).toBeOnTheScreen();
  });

  it('is remembered', async () => {
    const { storage } = await renderCalculator('2/3');
    await pressControls('Decimal');
    expect(readStoredData(storage, 'settings').displayMode).toBe('decimalFirst');
  });

  it('stays on Decimal when an operator continues from a decimal result', async () => {
    await renderCalculator('19.99*3');
    await pressControls('Calculate', 'Plus', '5', 'Calculate');
    expect(screen.getByLabelText('Result: 64.97')).toBeOnTheScreen();
  });

  it('starts on Decimal for an input with a decimal point', async () => {
    await renderCalculator('19.99*3');
    expect(screen.getByLabelText('Result: 59.97')).toBeOnTheScreen();
  });

  it('switches a result that starts on Decimal to Exact', async () => {
    await renderCalculator('19.99*3');
    await pressControls('Exact');
    expect(screen.getByLabelText('Result: 5997 over 100')).toBeOnTheScreen();
  });
});

describe('an error', () => {
  it('is hidden for a trailing operator until commit', async () => {
    await renderCalculator('2+');
    expect(screen.queryByTestId('notice')).toBeNull();
    await pressControls('Calculate');
    expect(screen.getByTestId('notice')).toBeOnTheScreen();
  });

  it('moves the cursor to the invalid token', async () => {
    const { getInput } = await renderCalculator('2+*3');
    fireEvent.press(screen.getByText('Tap here to move the cursor to it.'));
    await pressControls('5');
    expect(getInput()).toBe('2+5*3');
  });

  it('opens the steps that led to it', async () => {
    const steps = [{ rule: 'Comparison test', expression: '1', latex: '1', formulaLatex: null, substeps: [] }];
    const result = { status: 'error', errorCategory: 'unsolved', errorMessage: 'No value found', steps };
    await renderCalculator('x', { engine: createFakeEngine({ results: { x: result } }) });
    await pressControls('No value found');
    expect(screen.getByText('Comparison test')).toBeOnTheScreen();
  });

  it('offers to solve for each of several unknowns', async () => {
    await renderCalculator('y-2x=0');
    await pressControls('Solve for y');
    await advanceTime(300);
    expect(screen.getByLabelText('Result: 2 times x')).toBeOnTheScreen();
  });
});

it('names the active box of a template', async () => {
  await renderCalculator('');
  await pressControls('Calculus', 'Definite integral', 'x', 'Move right');
  expect(screen.getByText('Enter the lower bound')).toBeOnTheScreen();
});

describe('an evaluation that does not finish', () => {
  const LIVE_HINT = 'Or press = to give it up to 10 seconds.';
  beforeEach(() => renderCalculator('1/3+1/6', { engine: createFakeEngine({ delayMs: Infinity }) }));

  it('shows "Working…" after 200 ms', async () => {
    await advanceTime(199);
    expect(screen.queryByText('Working…')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Working…')).toBeOnTheScreen();
  });

  it('offers the commit budget after the live timeout', async () => {
    await advanceTime(2000);
    expect(screen.getByText(LIVE_HINT)).toBeOnTheScreen();
  });

  it('shows only the timeout message after the commit timeout', async () => {
    await pressControls('Calculate');
    await advanceTime(10_000);
    expect(screen.getByTestId('notice')).toHaveTextContent(/Taking too long — try simplifying\.$/);
  });
});
