import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/app/render-app';
import { buildDefinition, createSeededStorage, readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

function renderDefinitions(...sources) {
  const storage = createSeededStorage({ definitions: sources.map((source) => buildDefinition(source)) });
  return renderApp({ route: '/definitions', engine: createFakeEngine(), storage });
}

it.each([
  { tab: 'Variables', button: 'Add variable' },
  { tab: 'Constants', button: 'Add constant' },
  { tab: 'Functions', button: 'Add function' },
])('shows the empty state of $tab with $button', async ({ tab, button }) => {
  await renderDefinitions();
  await pressControls(tab);
  expect(screen.getByText('Define your own constants and functions.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: button })).toBeOnTheScreen();
});

it('lists the definitions of the selected type, spoken as math', async () => {
  await renderDefinitions('r=3', 'f(x)=x^2+1');
  await pressControls('Functions');
  expect(screen.getByTestId('definition')).toHaveAccessibleName(/^f of x equals x squared plus 1/);
});

it('shows built-in constants with units', async () => {
  await renderDefinitions();
  await pressControls('Constants');
  expect(screen.getByText('299 792 458 m/s')).toBeOnTheScreen();
});

it('has no menu for a built-in constant', async () => {
  await renderDefinitions();
  await pressControls('Constants');
  expect(screen.queryByLabelText(/^Actions for/)).toBeNull();
});

it('inserts a definition into the calculator', async () => {
  const { storage } = await renderDefinitions('rate=3');
  await pressControls('Actions for rate', 'Insert');
  expect(readStoredData(storage, 'draft').input).toBe('rate');
});

describe('deleting', () => {
  it('names the dependants first', async () => {
    await renderDefinitions('f(x)=x^2+1', 'h(x)=f(x)-2x', 'a=h(1)');
    await pressControls('Actions for f', 'Delete');
    expect(screen.getByText('h(x) and a use this function and will show:')).toBeOnTheScreen();
  });

  it('keeps the definition when cancelled', async () => {
    await renderDefinitions('f(x)=x');
    await pressControls('Actions for f', 'Delete', 'Cancel');
    expect(screen.getAllByTestId('definition')).toHaveLength(1);
  });

  it.each(['b', 'tax', 'interest_rate'])('leaves a dependant showing Undefined: %s', async (name) => {
    await renderDefinitions(`${name}=2`, `total=100*${name}`);
    await pressControls(`Actions for ${name}`, 'Delete', 'Delete');
    expect(screen.getByTestId('definition')).toHaveTextContent(`Undefined: ${name}`, { exact: false });
  });
});
