/** Operates a running app, under a phone preset or in a browser. Reads skip the screens that another one covers. */
export interface AppDriver {
  /** Presses the controls with the accessibility labels `labels`, in order. */
  pressControls(...labels: string[]): Promise<void>;
  longPressControl(label: RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
  /** Resolves to the accessibility labels of the elements with `testId`. */
  readLabels(testId: string): Promise<string[]>;
  isControlDisabled(label: string): Promise<boolean>;
  readStoredData(key: string): Promise<unknown>;
  waitForText(text: string): Promise<unknown>;
  waitForLabel(label: string): Promise<unknown>;
  /** Repeats `assertion` until it passes. */
  waitUntil(assertion: () => Promise<void>): Promise<void>;
  /** Starts the app again on the same storage. */
  restartApp(): Promise<unknown>;
}
