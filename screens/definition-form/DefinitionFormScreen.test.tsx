import { act, fireEvent, screen } from '@testing-library/react-native';

import { openDefinitionForm } from '@/components/navigation/definition-form-route';
import { advanceTime, renderApp } from '@/test/app/render-app';
import { buildDefinition, createSeededStorage, readStoredData } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

const ERROR_DELAY_MS = 600;

async function openForm(request, ...sources) {
  const storage = createSeededStorage({ definitions: sources.map((source) => buildDefinition(source)) });
  const app = await renderApp({ route: '/definitions', engine: createFakeEngine(), storage });
  await act(async () => openDefinitionForm(request));
  return { ...app, readDefinitions: () => readStoredData(storage, 'definitions') };
}

async function fillFields(textByLabel, pauseMs = ERROR_DELAY_MS) {
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
  await advanceTime(pauseMs);
}

describe('saving', () => {
  it('stores a function with its fields trimmed', async () => {
    const { readDefinitions } = await openForm({ type: 'function' });
    await fillFields({ Name: 'hyp ', Parameters: 'p, q', Formula: ' sqrt(p^2+q^2)', Description: 'Hypotenuse ' });
    await pressControls('Save');
    expect(readDefinitions()).toMatchObject([
      { type: 'function', name: 'hyp', params: ['p', 'q'], body: 'sqrt(p^2+q^2)', description: 'Hypotenuse' },
    ]);
  });

  it('returns to the tab that lists the new definition', async () => {
    await openForm({ type: 'variable' });
    await pressControls('Constant');
    await fillFields({ Name: 'rate', Value: '0.045' });
    await pressControls('Save');
    expect(screen.getByRole('tab', { name: 'Constants' })).toBeSelected();
  });

  it('replaces an edited definition', async () => {
    const { readDefinitions } = await openForm({ id: 'a' }, 'a=1');
    await fillFields({ Value: '2' });
    await pressControls('Save');
    expect(readDefinitions()).toMatchObject([{ id: 'a', body: '2' }]);
  });

  it('keeps the angle mode of a stored result', async () => {
    const { readDefinitions } = await openForm({ value: { text: 'sin(20)+1/2', angleMode: 'DEG' } });
    await fillFields({ Name: 's' });
    await pressControls('Save');
    expect(readDefinitions()).toMatchObject([{ type: 'variable', body: 'sin(20)+1/2', angleMode: 'DEG' }]);
  });

  it('treats a retyped stored result as ordinary input', async () => {
    const { readDefinitions } = await openForm({ value: { text: 'sin(20)', angleMode: 'DEG' } });
    await fillFields({ Name: 's', Value: 'cos(1)' });
    await pressControls('Save');
    expect(readDefinitions()[0]).not.toHaveProperty('angleMode');
  });
});

describe('errors', () => {
  it('blocks a circular definition', async () => {
    await openForm({ type: 'constant' }, 'a=b+1');
    await fillFields({ Name: 'b', Value: 'a*2' });
    expect(screen.getByText('Circular definition')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('shows no error for a name that is still being typed', async () => {
    await openForm({ type: 'variable' });
    await fillFields({ Name: 'cos' }, ERROR_DELAY_MS / 2);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes an error as soon as it is corrected', async () => {
    await openForm({ type: 'variable' });
    await fillFields({ Name: 'cos' });
    await fillFields({ Name: 'cost' }, 0);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error for each empty required field on Save', async () => {
    await openForm({ type: 'variable' });
    await pressControls('Save');
    expect(screen.getAllByText(/^Enter a (name|value)$/)).toHaveLength(2);
  });

  it('warns that a rename breaks the dependants', async () => {
    await openForm({ id: 'a' }, 'a=1', 'b=2a');
    await fillFields({ Name: 'k' });
    expect(screen.getByText('b uses the old name and will show “Undefined: a”.')).toBeOnTheScreen();
  });

  it('warns of a change, not of an undefined name, when the old name becomes an unknown', async () => {
    await openForm({ id: 't' }, 't=1', 'b=2t');
    await fillFields({ Name: 'k' });
    expect(screen.getByText('b uses the old name and will change.')).toBeOnTheScreen();
  });
});

it('previews the definition while it is typed', async () => {
  await openForm({ type: 'function' });
  await fillFields({ Name: 'f', Formula: 'x^2' });
  expect(screen.getByLabelText('Preview: f of x equals x squared')).toBeOnTheScreen();
});

it('inserts a symbol at the cursor', async () => {
  await openForm({ id: 'a' }, 'a=23');
  fireEvent(screen.getByLabelText('Value'), 'focus');
  fireEvent(screen.getByLabelText('Value'), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await pressControls('Power', 'Minus');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('2^-3');
});

describe('leaving', () => {
  it('closes an unmodified form without confirmation', async () => {
    const { getPathname } = await openForm({ type: 'variable' });
    await pressControls('Function', 'Cancel');
    expect(getPathname()).toBe('/definitions');
  });

  it('requires confirmation to discard typed text', async () => {
    await openForm({ type: 'variable' });
    await fillFields({ Name: 'rate' });
    await pressControls('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
