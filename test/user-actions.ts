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
