import type { MessageTable, RuleTable } from './types';

export const ARITHMETIC_RULES = {
  useKnownValue: { title: 'Use the known value' },
  takeAbsoluteValue: { title: 'Take the absolute value' },
  takeSign: { title: 'Find the sign' },
  roundDown: { title: 'Round down' },
  roundUp: { title: 'Round up' },
  roundToNearest: { title: 'Round to the nearest, with halves away from zero' },
  takeMinimum: { title: 'Pick the smallest value' },
  takeMaximum: { title: 'Pick the largest value' },

  simplifyRadical: { title: 'Take perfect powers out of the root', formula: String.raw`\sqrt{a^2b}=|a|\sqrt{b}` },
  multiplyRadicands: { title: 'Combine the roots', formula: String.raw`\sqrt{a}\,\sqrt{b}=\sqrt{ab}` },
  writePowerAsRoot: {
    title: 'Write the power as a root',
    formula: String.raw`a^{m/n}=\sqrt[n]{a^m}=\left(\sqrt[n]{a}\right)^m`,
  },
  denestRadical: { title: 'Recognise a perfect power under the root' },
  separateNegativeRadicand: { title: 'Take the minus sign out of the root' },
  useDenominatorConjugate: { title: 'Multiply top and bottom by the conjugate', formula: '(a+b)(a-b)=a^2-b^2' },
  multiplyOutPower: { title: 'Multiply out the power' },
  multiplyOutBrackets: { title: 'Multiply out the brackets' },

  useLogarithmOfOne: { title: 'The logarithm of 1 is 0' },
  useLogarithmDefinition: { title: 'Definition of the logarithm', formula: String.raw`\log_b\left(b^k\right)=k` },
  useLogarithmOfPower: { title: 'Power rule for logarithms', formula: String.raw`\log\left(a^k\right)=k\log a` },
  useLogarithmOfProduct: { title: 'Product rule for logarithms', formula: String.raw`\log(ab)=\log a+\log b` },
  changeLogarithmBase: { title: 'Change of base', formula: String.raw`\log_b a=\frac{\ln a}{\ln b}` },
  cancelPowerAndLogarithm: { title: 'A power undoes a logarithm', formula: String.raw`b^{\log_b a}=a` },

  useSpecialAngle: { title: 'Use the exact value at a special angle' },
  useReferenceAngle: { title: 'Use the reference angle, with the sign of the quadrant' },
  useAngleShift: { title: 'Remove the quarter turns from the angle' },
  useOddFunction: { title: 'The function is odd', formula: 'f(-x)=-f(x)' },
  useEvenFunction: { title: 'The function is even', formula: 'f(-x)=f(x)' },
  useAngleAddition: {
    title: 'Sum and difference formulas',
    formula: String.raw`\sin(a\pm b)=\sin a\cos b\pm\cos a\sin b,\quad\cos(a\pm b)=\cos a\cos b\mp\sin a\sin b`,
  },
  useDoubleAngle: {
    title: 'Double-angle formula',
    formula: String.raw`\sin 2a=2\sin a\cos a,\quad\cos 2a=\cos^2a-\sin^2a`,
  },
  useHalfAngle: {
    title: 'Half-angle formula',
    formula: String.raw`\sin^2\frac{a}{2}=\frac{1-\cos a}{2},\quad\cos^2\frac{a}{2}=\frac{1+\cos a}{2}`,
  },
  useRightTriangle: { title: 'Read the ratio from a right triangle', formula: 'a^2+b^2=c^2' },
  useReciprocalFunction: { title: 'Use the inverse of the reciprocal function' },
  findArcsine: { title: 'Find the principal angle with this sine' },
  findArccosine: { title: 'Find the principal angle with this cosine' },
  findArctangent: { title: 'Find the principal angle with this tangent' },
  cancelInverseFunctions: { title: 'A function and its inverse cancel' },
  useHyperbolicDefinition: {
    title: 'Definition of the hyperbolic functions',
    formula: String.raw`\sinh a=\frac{e^a-e^{-a}}{2},\quad\cosh a=\frac{e^a+e^{-a}}{2}`,
  },
  useHyperbolicIdentity: { title: 'Hyperbolic identity', formula: String.raw`\cosh^2a-\sinh^2a=1` },
  useLogarithmicForm: { title: 'Write the inverse hyperbolic function as a logarithm' },

  takeRealPart: { title: 'Take the real part', formula: String.raw`\operatorname{Re}(a+bi)=a` },
  takeImaginaryPart: { title: 'Take the imaginary part', formula: String.raw`\operatorname{Im}(a+bi)=b` },
  takeConjugate: { title: 'Change the sign of the imaginary part', formula: String.raw`\overline{a+bi}=a-bi` },
  takeModulus: { title: 'Find the modulus', formula: String.raw`|a+bi|=\sqrt{a^2+b^2}` },
  takeArgument: { title: 'Find the argument', formula: String.raw`\tan\theta=\frac{b}{a}` },
  takeArgumentInLeftHalf: {
    title: 'Find the argument, with a half turn because the real part is negative',
    formula: String.raw`\tan\theta=\frac{b}{a}`,
  },
  takeArgumentOnAxis: { title: 'Read the argument from the axis that the number lies on' },
  groupComplexParts: { title: 'Collect the real and imaginary parts' },
  takeComplexSquareRoot: {
    title: 'Square root of a complex number',
    formula: String.raw`\sqrt{z}=\sqrt{\frac{|z|+a}{2}}\pm i\sqrt{\frac{|z|-a}{2}}`,
  },
  useEulerFormula: { title: "Euler's formula", formula: String.raw`e^{i\theta}=\cos\theta+i\sin\theta` },
  useDeMoivre: { title: "De Moivre's theorem", formula: String.raw`z^n=r^n(\cos n\theta+i\sin n\theta)` },
  usePrincipalPower: { title: 'Principal value of a power', formula: String.raw`z^w=e^{w\ln z}` },
  useComplexLogarithm: { title: 'Principal value of the logarithm', formula: String.raw`\ln z=\ln|z|+i\arg z` },
  useImaginaryAngle: {
    title: 'Function of an imaginary angle',
    formula: String.raw`\sin(bi)=i\sinh b,\quad\cos(bi)=\cosh b`,
  },
  useComplexInverse: {
    title: 'Use the inverse hyperbolic function',
    formula: String.raw`\arcsin z=-i\operatorname{arsinh}(iz)`,
  },
} satisfies RuleTable;

export const ARITHMETIC_MESSAGES = {} satisfies MessageTable;
