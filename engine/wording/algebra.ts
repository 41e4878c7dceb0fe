import type { MessageTable, RuleTable } from './types';

export const ALGEBRA_RULES = {
  expandAndCollect: { title: 'Multiply out and collect like terms' },
  takeOutCommonFactor: { title: 'Take out the common factor', formula: 'ab+ac=a(b+c)' },
  takeOutMinusSign: { title: 'Take out the minus sign', formula: '-a+b=-(a-b)' },
  writeAsSingleFraction: { title: 'Write as a single fraction' },
  clearInnerFractions: { title: 'Clear the fractions within the fraction' },
  factorDenominators: { title: 'Factor the denominators' },
  factorTopAndBottom: { title: 'Factor the numerator and the denominator' },
  cancelSharedFactors: { title: 'Cancel the common factors' },

  splitPowerBases: {
    title: 'Write the powers with the same bases',
    formula: String.raw`\left(a^m b\right)^x=a^{mx}b^x`,
  },
  mergePowerBases: { title: 'Multiply the bases of equal exponents', formula: 'a^x b^x=(ab)^x' },
  mergeAbsoluteValues: { title: 'Absolute value of a product', formula: String.raw`|ab|=|a|\,|b|` },
  useDomainSign: { title: 'Drop the absolute value, since the domain makes its content non-negative' },
  expandLogarithms: {
    title: 'Expand with the logarithm laws',
    formula: String.raw`\log\left(a^m b^n\right)=m\log a+n\log b`,
  },
  condenseLogarithms: {
    title: 'Combine with the logarithm laws',
    formula: String.raw`m\log a+n\log b=\log\left(a^m b^n\right)`,
  },
  unrollFactorial: { title: 'Write out the larger factorial', formula: String.raw`n!=n\,(n-1)!` },
  useGoldenRatio: { title: 'Use the value of the golden ratio', formula: String.raw`\varphi=\frac{1+\sqrt{5}}{2}` },

  writeWithSineAndCosine: { title: 'Write in terms of sine and cosine' },
  usePythagoreanIdentity: { title: 'Pythagorean identity', formula: String.raw`\sin^2a+\cos^2a=1` },
  useTangentIdentity: { title: 'Pythagorean identity', formula: String.raw`1+\tan^2a=\sec^2a,\quad 1+\cot^2a=\csc^2a` },
  useMultipleAngle: { title: 'Multiple-angle formula', formula: String.raw`\cos na+i\sin na=(\cos a+i\sin a)^n` },
  contractCompoundAngles: { title: 'Recognise a sum, difference or double-angle formula' },
  writeSumAsProduct: {
    title: 'Sum-to-product formula',
    formula: String.raw`\sin a+\sin b=2\sin\frac{a+b}{2}\cos\frac{a-b}{2}`,
  },
  useQuotientIdentities: {
    title: 'Quotient and reciprocal identities',
    formula: String.raw`\tan a=\frac{\sin a}{\cos a},\quad\sec a=\frac{1}{\cos a},\quad\csc a=\frac{1}{\sin a}`,
  },
  useComplementaryAngle: { title: 'Use the complementary angle' },
  addInverseAngles: {
    title: 'Add the angles with the sum formula',
    formula: String.raw`\tan(a+b)=\frac{\tan a+\tan b}{1-\tan a\tan b}`,
  },

  writeTermsAsSquares: { title: 'Write each term as a square' },
  writeTermsAsCubes: { title: 'Write each term as a cube' },
  factorDifferenceOfSquares: { title: 'Difference of two squares', formula: 'a^2-b^2=(a-b)(a+b)' },
  factorDifferenceOfCubes: { title: 'Difference of two cubes', formula: 'a^3-b^3=(a-b)(a^2+ab+b^2)' },
  factorSumOfCubes: { title: 'Sum of two cubes', formula: 'a^3+b^3=(a+b)(a^2-ab+b^2)' },
  factorPerfectSquare: { title: 'Perfect square trinomial', formula: String.raw`a^2\pm 2ab+b^2=(a\pm b)^2` },
  factorPerfectCube: { title: 'Perfect cube', formula: 'a^3+3a^2b+3ab^2+b^3=(a+b)^3' },
  factorTrinomial: { title: 'Factor the trinomial: {first} and {second} multiply to {product} and add to {sum}' },
  splitMiddleTerm: { title: 'Split the middle term: {first} and {second} multiply to {product} and add to {sum}' },
  addAndSubtractMiddleTerm: { title: 'Add and subtract a term to complete the square' },
  factorEachGroup: { title: 'Factor by grouping' },
  takeOutCommonBracket: { title: 'Take out the common bracket' },
  useFactorTheorem: { title: 'Factor theorem: {zero} is a root, so divide by {factor}' },
  splitIntoIrreducibleFactors: { title: 'Split into factors of lower degree' },

  useLongDivision: { title: 'Use polynomial long division' },
  factorDenominator: { title: 'Factor the denominator' },
  writePartialFractionForm: { title: 'Write the form of the partial fractions' },
  clearPartialFractions: { title: 'Multiply both sides by the denominator' },
  substituteFactorZero: { title: 'Substitute {substitution}' },
  equatePowerCoefficients: { title: 'Compare the coefficients of each power' },
  solveForNumerators: { title: 'Solve for the constants' },
  writePartialFractions: { title: 'Put the constants into the partial fractions' },
} satisfies RuleTable;

export const ALGEBRA_MESSAGES = {
  cancelledPoles: 'For {conditions}. Otherwise the original divides by zero.',
  irreduciblePolynomial: "This doesn't factor with rational coefficients.",
  noFurtherFactors: "This doesn't factor any further with rational coefficients.",
  noFurtherPartialFractions: "This doesn't split any further with rational coefficients.",
  noSimplerForm: 'Surd found no simpler form.',
  nothingToExpand: 'Surd found nothing to expand.',
  factoringIncomplete: "Surd couldn't factor this completely.",
  notRationalFunction: 'Partial fractions need one polynomial in {variable} divided by another.',
} satisfies MessageTable;
