import { KEY_SEQUENCES } from '@/test/app/key-sequences';

import type { AppDriver } from './app-driver';

/** Declares the acceptance checks. `launchApp` starts a fresh install on the real engine. */
export function testAcceptanceChecks(launchApp: () => Promise<AppDriver>) {
  let app: AppDriver;
  beforeEach(async () => {
    app = await launchApp();
  });

  function expectLabels(testId, expectedLabels) {
    return app.waitUntil(async () => expect(await app.readLabels(testId)).toEqual(expectedLabels));
  }

  function expectResult(speech) {
    return expectLabels('result', [`Result: ${speech}`]);
  }

  function expectStoredData(key, expectedData) {
    return app.waitUntil(async () => expect(await app.readStoredData(key)).toMatchObject(expectedData));
  }

  /** Types `digits` into the cells of the Matrix Editor, row by row. */
  function fillMatrixCells(digits) {
    const [firstDigit, ...otherDigits] = digits;
    const otherLabels = otherDigits.flatMap((digit) => ['Next', digit]);
    return app.pressControls('Row 1, column 1', firstDigit, ...otherLabels, 'Done');
  }

  async function fillDefinitionForm(textByLabel) {
    await app.pressControls('Add definition');
    for (const [label, text] of Object.entries(textByLabel)) await app.fillField(label, text);
  }

  it('1. shows the exact and the decimal result of 1/3+1/6 without "="', async () => {
    await app.pressControls(...KEY_SEQUENCES['1/3+1/6']);
    await expectResult('1 over 2');
    await app.waitForText('= 0.5');
  });

  it('2. solves a quadratic and adds one equation to history', async () => {
    await app.pressControls(...KEY_SEQUENCES['x^2-5x+6=0'], 'Calculate');
    await expectResult('2, 3');
    await expectStoredData('history', [{ input: 'x^2-5x+6=0', kind: 'equation' }]);
  });

  it('3. finds complex roots', async () => {
    await app.pressControls(...KEY_SEQUENCES['x^2+1=0']);
    await expectResult('i, minus i');
  });

  it('4. differentiates a product and shows the product rule', async () => {
    await app.pressControls(...KEY_SEQUENCES['d/dx(sin(x)*x)'], 'Steps');
    await expectLabels('leading-form', ['x times cosine of x plus sine of x']);
    await app.waitForLabel('Step 1: Product rule');
  });

  it('5. evaluates a definite integral exactly', async () => {
    await app.pressControls(...KEY_SEQUENCES['∫(x^2,x,0,3)']);
    await expectResult('9');
  });

  it('6. evaluates a limit', async () => {
    await app.pressControls(...KEY_SEQUENCES['lim(sin(x)/x,x,0)']);
    await expectResult('1');
  });

  it('7. computes the determinant and the inverse of a saved matrix', async () => {
    await app.pressControls('Matrix', 'Matrix Editor');
    await fillMatrixCells('1234');
    await app.pressControls('Save as A', 'Determinant');
    await expectLabels('leading-form', ['minus 2']);

    await app.pressControls('Back', 'Inverse');
    await app.waitForLabel('Row 1, column 1: minus 2');
    await app.waitForLabel('Row 1, column 2: 1');
    await app.waitForLabel('Row 2, column 1: 3 over 2');
    await app.waitForLabel('Row 2, column 2: minus 1 over 2');
    await expectStoredData('history', [{ input: 'inverse(A)' }, { input: 'det(A)' }]);
  });

  it('8. reports a singular matrix and adds no history entry', async () => {
    await app.pressControls('Matrix', 'Matrix Editor', 'Name: A', 'Matrix B');
    await fillMatrixCells('1224');
    await app.pressControls('Save as B', 'Inverse');
    await app.waitForText('Matrix is singular');

    await app.pressControls('Back', 'History');
    await app.waitForText('No calculations yet.');
  });

  it('9. evaluates a custom function and lists it after a restart', async () => {
    await app.pressControls('Definitions', 'Functions');
    await fillDefinitionForm({ Name: 'f', Parameters: 'x', Formula: 'x^2+1' });
    await app.pressControls('Save');
    await app.waitForLabel('Actions for f');
    await app.pressControls('Back', ...KEY_SEQUENCES['f(3)']);
    await expectResult('10');

    await app.restartApp();
    await app.pressControls('Definitions');
    await expectLabels('definition', [expect.stringContaining('f of x equals x squared plus 1')]);
  });

  it('10. blocks a circular definition', async () => {
    await app.pressControls('Definitions', 'Constants');
    await fillDefinitionForm({ Name: 'a', Value: 'b+1' });
    await app.pressControls('Save');

    await fillDefinitionForm({ Name: 'b', Value: 'a*2' });
    await app.waitForText('Circular definition');
    expect(await app.isControlDisabled('Save')).toBe(true);
  });

  it('11. keeps only the pinned entry when history is cleared', async () => {
    for (const digit of '123') {
      await app.pressControls(digit, 'Calculate');
      await expectResult(digit);
    }
    await app.pressControls('History');
    await app.longPressControl(/^2\. Result: 2/);
    await app.pressControls('Pin', 'Clear all');
    await app.waitForText('Clear all history?');
    await app.pressControls('Clear all');
    await expectLabels('history-entry', [expect.stringMatching(/^2\. Result: 2\. Pinned/)]);
  });

  it('12. inserts 14 from memory after 7, M+, M+ and MR', async () => {
    await app.pressControls('7', 'Memory', 'Add to memory', 'Add to memory', 'Recall memory');
    await expectStoredData('draft', { input: '14' });
    await expectResult('14');
  });
}
