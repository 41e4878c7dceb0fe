import { formatText } from '@/engine/format/text';
import { parseRaw } from '@/test/engine-helpers';

import { collectDomainConditions } from './domain';

function listConditions(input: string) {
  return collectDomainConditions(parseRaw(input)).map(formatText);
}

describe('collectDomainConditions', () => {
  it.each([
    ['x/x', ['x≠0']],
    ['sqrt(x-1)', ['x-1>=0']],
    ['x^(-1/2)', ['x>0']],
    ['root(x,4)', ['x>=0']],
    ['ln(x-3)=ln(2x-1)', ['x-3>0', '2*x-1>0']],
    ['log(8,x)', ['x>0', 'x≠1']],
    ['tan(x)', ['cos(x)≠0']],
    ['asin(2x)', ['2*x>=-1', '2*x<=1']],
    ['x^x', ['x>0']],
  ])('lists the conditions of %s', (input, expected) => {
    expect(listConditions(input)).toEqual(expected);
  });

  it.each(['x^2/3', 'cbrt(x)', 'x^(2/3)', '2^x', 'atan(x)*sqrt(2)'])('finds no condition for %s', (input) => {
    expect(listConditions(input)).toEqual([]);
  });

  it('lists a repeated condition once', () => {
    expect(listConditions('x/(x-2)=2/(-2+x)')).toEqual(['x-2≠0']);
  });
});
