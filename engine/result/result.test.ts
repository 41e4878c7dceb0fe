import { evaluateInput } from '@/test/engine-helpers';

function listForms(input, options = {}) {
  return Object.fromEntries(
    evaluateInput(input, { ...options, includeDetails: true }).forms.map(({ type, text }) => [type, text]),
  );
}

describe('decimals', () => {
  it.each(['2+3', 'x/3', '1/0'])('gives %s no decimal', (input) => {
    expect(evaluateInput(input).approx).toBeNull();
  });

  it.each([
    ['1/8', false],
    ['1/3', true],
    ['(1+3i)/8', false],
    ['sqrt(2)', true],
  ])('reports whether the decimal of %s is rounded', (input, expected) => {
    expect(evaluateInput(input).isApproxRounded).toBe(expected);
  });

  it.each([
    ['19.99*3', true],
    ['15%*30', true],
    ['1/3', false],
    ['100!', true],
  ])('starts %s on Decimal: %s', (input, expected) => {
    expect(evaluateInput(input).prefersDecimal).toBe(expected);
  });

  it('approximates a result of more than 100,000 digits', () => {
    expect(evaluateInput('2^1000000')).toMatchObject({ exact: '', approx: '9.900656229e301029' });
  });

  it('stores a numeric-only result with more digits than it shows', () => {
    expect(evaluateInput('cos(x)=x').storedValue.text).toMatch(/^0\.739085133215/);
  });
});

describe('angle mode', () => {
  it.each(['sin(20)', 'atan(2)', 'cos(2*x+10)'])('prints %s in DEG as it was typed', (input) => {
    expect(evaluateInput(input, { angleMode: 'DEG' }).exact).toBe(input);
  });

  it.each(['sin(1 rad)', 'atan(2)^2+1', '∫(1/(1+x^2),x,0,2)', 'ln(2+i)', '1/acos(1/3)'])(
    'prints %s in DEG as input with the same value',
    (input) => {
      const result = evaluateInput(input, { angleMode: 'DEG' });
      expect(evaluateInput(result.exact, { angleMode: 'DEG' }).approx).toBe(result.approx);
    },
  );

  it.each([
    ['sin(30)', 'RAD', 'DEG'],
    ['sin(pi/6)', 'DEG', 'RAD'],
    ['d/dx(sin(x))', 'DEG', 'RAD'],
  ])('offers the other mode for %s in %s', (input, angleMode, expected) => {
    expect(evaluateInput(input, { angleMode }).notes[0].action.angleMode).toBe(expected);
  });

  it.each([
    ['2sin(x)=1', true],
    ['solve(cos(θ+10)=1,θ)', true],
    ['cos(x)=1/2, -90<x<90', true],
    ['x*sin(30)=1', false],
    ['asin(x)=90', false],
  ])('typesets the roots of %s in DEG with degree signs: %s', (input, expected) => {
    expect(evaluateInput(input, { angleMode: 'DEG' }).exactLatex.includes('\\circ')).toBe(expected);
  });

  it('offers no other mode for an angle with a unit', () => {
    expect(evaluateInput('sin(30°)').notes).toEqual([]);
  });
});

describe('presentation', () => {
  it.each([
    ['1+1', 'arithmetic'],
    ['[x+y=1,x-y=1]', 'equation'],
    ['d/dx(x)', 'derivative'],
    ['∫(x)', 'integral'],
    ['lim(x,x,0)', 'limit'],
    ['det([[1]])', 'matrix'],
    ['{1}∪{2}', 'set'],
    ['x+1', 'other'],
  ])('classifies %s as %s', (input, expected) => {
    expect(evaluateInput(input).kind).toBe(expected);
  });

  it('joins two opposite roots with ±', () => {
    expect(evaluateInput('x^2=4').exactLatex).toBe('{x=\\pm 2}');
  });

  it('does not merge a difference and a product into one ± root', () => {
    expect(evaluateInput('(x-2+sqrt(3))(x-2sqrt(3))=0').exactLatex).not.toContain('\\pm');
  });

  it('stores an antiderivative without its constant', () => {
    expect(evaluateInput('∫(2x)').storedValue.text).toBe('x^2');
  });

  it('names a physical constant whose value it uses', () => {
    expect(evaluateInput('2g').notes[0].message).toContain('g = 9.80665');
  });
});

describe('details', () => {
  it.each([
    ['7/6', { mixedNumber: '1+1/6', repeatingDecimal: '1.1666…' }],
    ['360', { primeFactors: '2^3*3^2*5' }],
    ['x^2-1', { factored: '(x-1)*(x+1)' }],
    ['1+i', { polar: 'sqrt(2)∠(pi/4)' }],
    ['7', {}],
  ])('lists the forms that differ from %s', (input, expected) => {
    expect(listForms(input)).toEqual(expected);
  });

  it('gives the polar form in the angle mode', () => {
    expect(listForms('2i', { angleMode: 'DEG' }).polar).toBe('2∠90');
  });

  it.each([
    ['x^2-1', ['Factor', 'Solve for x', 'Differentiate', 'Integrate']],
    ['[[1,2],[3,4]]', ['Determinant', 'Inverse', 'Eigenvalues']],
    ['[[1,2,3]]', []],
  ])('offers only the follow-ups that apply to %s', (input, expected) => {
    expect(evaluateInput(input, { includeDetails: true }).followUps.map((action) => action.label)).toEqual(expected);
  });
});
