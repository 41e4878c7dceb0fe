import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/app/render-app';
import { renderCalculator } from '@/test/app/render-calculator';
import { buildDefinition } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';

import { KeyGlyph } from './KeyGlyph';

jest.mock('./KeyGlyph', () => ({ KeyGlyph: jest.fn(jest.requireActual('./KeyGlyph').KeyGlyph) }));

it('renders no key again while an input is typed, evaluated and committed', async () => {
  await renderCalculator('');
  KeyGlyph.mockClear();
  await pressControls('1', 'Plus', 'x', 'Delete', '2');
  await advanceTime(300);
  await pressControls('Calculate');
  expect(screen.getByLabelText('Result: 3')).toBeOnTheScreen();
  expect(KeyGlyph).not.toHaveBeenCalled();
});

it('applies 2nd to one key', async () => {
  const { getInput } = await renderCalculator('');
  await pressControls('Functions', 'Second functions', 'Inverse sine', 'Cosine');
  expect(getInput()).toBe('asin(cos())');
});

it('repeats Delete until it is released', async () => {
  const { getInput } = await renderCalculator('123456');
  fireEvent(screen.getByLabelText('Delete'), 'longPress');
  await advanceTime(160);
  fireEvent(screen.getByLabelText('Delete'), 'pressOut');
  await advanceTime(1000);
  expect(getInput()).toBe('123');
});

it('lists a letter that has no key before the definitions', async () => {
  await renderCalculator('', { data: { definitions: [buildDefinition('rate=2')] } });
  await pressControls('Calculus', 'Sum', 'x');
  const labels = screen.getAllByLabelText(/^Insert /).map((chip) => chip.props.accessibilityLabel);
  expect(labels).toEqual(['Insert k', 'Insert rate']);
});

describe('catalogue', () => {
  it('inserts a template', async () => {
    const { getInput } = await renderCalculator('');
    await pressControls('Calculus', 'More', 'taylor(f, x, a, degree)');
    expect(getInput()).toBe('taylor(,x,,)');
  });

  it('closes after an insertion', async () => {
    await renderCalculator('');
    await pressControls('Calculus', 'More', 'taylor(f, x, a, degree)');
    expect(screen.queryByLabelText('Search all functions')).toBeNull();
  });

  it('searches the other tabs too', async () => {
    await renderCalculator('');
    await pressControls('Calculus', 'More');
    fireEvent.changeText(screen.getByLabelText('Search all functions'), 'median');
    expect(screen.getByLabelText('median(list)')).toBeOnTheScreen();
  });

  it('shows the empty state when a search has no match', async () => {
    await renderCalculator('');
    await pressControls('More');
    fireEvent.changeText(screen.getByLabelText('Search all functions'), 'graph');
    expect(screen.getByText('No matches for “graph”')).toBeOnTheScreen();
  });
});
