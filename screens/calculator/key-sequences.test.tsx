import { KEY_SEQUENCES } from '@/test/key-sequences';
import { renderCalculator } from '@/test/render-calculator';
import { buildDefinition } from '@/test/store-helpers';
import { pressControls } from '@/test/user-actions';

it.each(Object.entries(KEY_SEQUENCES))('enters %s with its key sequence', async (input, labels) => {
  const { getInput } = await renderCalculator('', { data: { definitions: [buildDefinition('f(x)=x^2+1')] } });
  await pressControls(...labels);
  expect(getInput()).toBe(input);
});
