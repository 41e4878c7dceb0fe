import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses the controls with the accessibility labels `labels`, in order. The last match is the topmost one. */
export async function pressControls(...labels: string[]): Promise<void> {
  for (const label of labels) {
    const controls = screen.getAllByLabelText(label);
    fireEvent.press(controls[controls.length - 1]);
    await advanceTime(0);
  }
}

/** Types `input` on the Calculator with the system keyboard. */
export async function typeInput(input: string): Promise<void> {
  if (screen.queryByLabelText('Keyboard') !== null) await pressControls('Keyboard');
  fireEvent.changeText(screen.getByLabelText('Expression'), input);
}

/** Types `input` on the Calculator and opens its result. */
export async function openResultDetail(input: string): Promise<void> {
  await typeInput(input);
  fireEvent.press(await screen.findByTestId('result'));
  await advanceTime(0);
}
