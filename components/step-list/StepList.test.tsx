import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/app/render-app';
import { openResultDetail, pressControls } from '@/test/app/user-actions';
import { createFakeEngine } from '@/test/fakes/engine';

function createStep(rule, substeps = []) {
  return { rule, expression: 'x^2', latex: 'x^{2}', formulaLatex: null, substeps };
}

const NESTED_STEPS = [createStep('Outer', [createStep('Middle', [createStep('Inner')])]), createStep('Last')];

async function showSteps(steps) {
  await renderApp({ engine: createFakeEngine({ results: { 1: { exact: '1', exactLatex: '1', steps } } }) });
  await openResultDetail('1');
}

function listStepLabels() {
  return screen.getAllByLabelText(/^Step \d/).map((header) => header.props.accessibilityLabel);
}

it('starts with nested steps collapsed', async () => {
  await showSteps(NESTED_STEPS);
  expect(listStepLabels()).toEqual(['Step 1: Outer', 'Step 2: Last']);
});

it('expands one level on a tap', async () => {
  await showSteps(NESTED_STEPS);
  await pressControls('Step 1: Outer');
  expect(listStepLabels()).toEqual(['Step 1: Outer', 'Step 1.1: Middle', 'Step 2: Last']);
});

it('expands every level with Expand all', async () => {
  await showSteps(NESTED_STEPS);
  await pressControls('Expand all');
  expect(listStepLabels()).toContain('Step 1.1.1: Inner');
});

it('starts a single step expanded', async () => {
  await showSteps(NESTED_STEPS.slice(0, 1));
  expect(screen.getByRole('button', { name: 'Step 1: Outer' })).toBeExpanded();
});

it('makes a step with no formula and no substeps a plain row', async () => {
  await showSteps(NESTED_STEPS);
  expect(screen.queryByRole('button', { name: 'Step 2: Last' })).toBeNull();
});

it('reads the expression of a step as math', async () => {
  await showSteps([createStep('Square')]);
  expect(screen.getByLabelText('x squared')).toBeOnTheScreen();
});

it('shows the rest of a long derivation on request', async () => {
  await showSteps(Array.from({ length: 25 }, () => ({ ...createStep('Add'), latex: '1+'.repeat(100) })));
  await pressControls('Show more steps');
  expect(await screen.findByLabelText('Step 25: Add')).toBeOnTheScreen();
});
