import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/app/render-app';
import { pressControls } from '@/test/app/user-actions';

it.each([
  { route: '/', controls: ['Keyboard'], label: 'Expression' },
  { route: '/definition-form', controls: [], label: 'Value' },
])('requests a keyboard without smart punctuation: $label', async ({ route, controls, label }) => {
  await renderApp({ route });
  await pressControls(...controls);
  expect(screen.getByLabelText(label)).toHaveProp('keyboardType', 'ascii-capable');
});
