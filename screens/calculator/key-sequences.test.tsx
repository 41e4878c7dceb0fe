import { KEY_SEQUENCES } from '@/test/app/key-sequences';
import { renderCalculator } from '@/test/app/render-calculator';
import { buildDefinition } from '@/test/app/store-helpers';
import { pressControls } from '@/test/app/user-actions';

it.each(Object.entries(KEY_SEQUENCES))('enters %s with its key sequence', async (input, labels) => {
  const { getInput } = await renderCalculator('', { data: { definitions: [buildDefinition('f(x)=x^2+1')] } });
  await pressControls(...labels);
  expect(getInput()).toBe(input);
});
