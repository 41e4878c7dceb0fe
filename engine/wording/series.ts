import type { MessageTable, RuleTable } from './types';

const latex = String.raw;
const RATIO_FORMULA = latex`L=\lim_{k\to\infty}\left|\frac{a_{k+1}}{a_{k}}\right|`;
const ROOT_FORMULA = latex`L=\lim_{k\to\infty}\sqrt[k]{|a_{k}|}`;
const P_SERIES_FORMULA = latex`\sum\frac{1}{k^{p}}\text{ converges exactly when }p>1`;
const INTEGRAL_FORMULA = latex`\int_{2}^{\infty}\frac{dx}{x(\ln x)^{p}}\text{ converges exactly when }p>1`;

export const SERIES_RULES = {
  emptyRange: { title: 'The upper bound is below the lower bound, so there are no terms' },
  writeOutTerms: { title: 'Write out the terms' },
  addWrittenTerms: { title: 'Add the terms' },
  multiplyWrittenTerms: { title: 'Multiply the terms' },
  sumLinearity: {
    title: 'Split the sum and take out constants',
    formula: latex`\sum(au_{k}+bv_{k})=a\sum u_{k}+b\sum v_{k}`,
  },
  sumEachPart: { title: 'Use the formula for each sum' },
  sumConstantMultiple: { title: 'Take out the constant factor', formula: latex`\sum cu_{k}=c\sum u_{k}` },
  sumRemainingPart: { title: 'Use the formula for the sum' },
  splitSeries: { title: 'Split the series' },
  testSeriesPart: { title: 'Test this part' },
  rewriteForIntegers: { title: 'Rewrite for whole numbers {variable}' },
  geometricTermAndRatio: { title: 'The terms form a geometric sequence' },
  sumAsFactorials: { title: 'Rewrite with consecutive factorials', formula: latex`(k+1)!=(k+1)\,k!` },
  sumOfSinusoids: {
    title: 'Sum over equally spaced angles',
    formula: latex`\sum_{k=1}^{n}\sin ka=\frac{\sin\frac{na}{2}\,\sin\frac{(n+1)a}{2}}{\sin\frac{a}{2}}`,
  },
  complexGeometricSeries: {
    title: "Sum as a geometric series, by Euler's formula",
    formula: latex`r^{k}(\cos ka+i\sin ka)=(re^{ia})^{k}`,
  },
  fourierSineSeries: {
    title: 'Standard Fourier series',
    formula: latex`\sum_{k=1}^{\infty}\frac{\sin ka}{k}=\frac{\pi-a}{2},\quad 0<a<2\pi`,
  },
  fourierCosineSeries: {
    title: 'Standard Fourier series',
    formula: latex`\sum_{k=1}^{\infty}\frac{\cos ka}{k}=-\ln\left(2\sin\frac{a}{2}\right)`,
  },
  differentiatedBinomialSum: {
    title: 'Differentiate the binomial theorem',
    formula: latex`\sum_{k=0}^{n}k\binom{n}{k}x^{k}=nx(1+x)^{n-1}`,
  },
  dirichletTest: { title: "Dirichlet's test: {wave} has bounded sums and the rest decreases to 0, so it converges" },
  sumOfConstant: { title: 'Sum of a constant', formula: latex`\sum_{k=1}^{n}c=nc` },
  sumOfIntegers: { title: 'Sum of the first n integers', formula: latex`\sum_{k=1}^{n}k=\frac{n(n+1)}{2}` },
  sumOfSquares: { title: 'Sum of the first n squares', formula: latex`\sum_{k=1}^{n}k^{2}=\frac{n(n+1)(2n+1)}{6}` },
  sumOfCubes: {
    title: 'Sum of the first n cubes',
    formula: latex`\sum_{k=1}^{n}k^{3}=\left(\frac{n(n+1)}{2}\right)^{2}`,
  },
  sumOfPowers: { title: "Faulhaber's formula for a sum of powers" },
  geometricSum: { title: 'Finite geometric series', formula: latex`S_{n}=a\,\frac{1-r^{n}}{1-r}` },
  geometricSeries: { title: 'Infinite geometric series', formula: latex`S=\frac{a}{1-r},\quad|r|<1` },
  geometricSeriesDiverges: { title: 'A geometric series diverges when its ratio is 1 or more in size' },
  differentiatedGeometricSeries: {
    title: 'Differentiate the geometric series',
    formula: latex`\sum kx^{k}=x\,\frac{d}{dx}\sum x^{k}`,
  },
  arithmeticGeometricSum: { title: 'Arithmetic-geometric series with ratio {ratio}' },
  sumExpandTerm: { title: 'Write the term as a sum' },
  binomialSum: { title: 'Binomial theorem', formula: latex`\sum_{k=0}^{n}\binom{n}{k}a^{n-k}b^{k}=(a+b)^{n}` },
  sumPartialFractions: { title: 'Split into partial fractions' },
  sumSplitLogarithms: { title: 'Split the logarithm', formula: latex`\ln\frac{u}{v}=\ln u-\ln v` },
  sumRationalize: { title: 'Rationalise the denominator' },
  telescopingSum: {
    title: 'Telescoping sum: the inner terms cancel',
    formula: latex`\sum_{k=1}^{n}(b_{k}-b_{k+1})=b_{1}-b_{n+1}`,
  },
  limitOfPartialSums: { title: 'Take the limit of the partial sums' },
  exponentialSeries: {
    title: 'Exponential series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{x^{k}}{k!}=e^{x}`,
  },
  sineSeries: {
    title: 'Sine series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{(-1)^{k}x^{2k+1}}{(2k+1)!}=\sin x`,
  },
  cosineSeries: {
    title: 'Cosine series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{(-1)^{k}x^{2k}}{(2k)!}=\cos x`,
  },
  hyperbolicSineSeries: {
    title: 'Hyperbolic sine series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{x^{2k+1}}{(2k+1)!}=\sinh x`,
  },
  hyperbolicCosineSeries: {
    title: 'Hyperbolic cosine series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{x^{2k}}{(2k)!}=\cosh x`,
  },
  arctangentSeries: {
    title: 'Inverse tangent series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{(-1)^{k}x^{2k+1}}{2k+1}=\operatorname{atan}x`,
  },
  hyperbolicArctangentSeries: {
    title: 'Inverse hyperbolic tangent series at {argument}',
    formula: latex`\sum_{k=0}^{\infty}\frac{x^{2k+1}}{2k+1}=\operatorname{atanh}x`,
  },
  logarithmSeries: {
    title: 'Logarithm series at {argument}',
    formula: latex`\sum_{k=1}^{\infty}\frac{x^{k}}{k}=-\ln(1-x)`,
  },
  knownSeries: { title: 'Use the known value of this standard series' },
  divergenceTest: {
    title: 'Divergence test: the terms do not tend to 0',
    formula: latex`\lim a_{k}\ne 0\ \Rightarrow\ \sum a_{k}\text{ diverges}`,
  },
  alternatingSeriesTest: { title: 'Alternating series test: the terms decrease to 0, so it converges' },
  ratioOfTerms: { title: 'Divide the next term by this one, ignoring signs' },
  ratioTestConverges: { title: 'Ratio test: the series converges', formula: RATIO_FORMULA },
  ratioTestDiverges: { title: 'Ratio test: the series diverges', formula: RATIO_FORMULA },
  rootTestConverges: { title: 'Root test: the series converges', formula: ROOT_FORMULA },
  rootTestDiverges: { title: 'Root test: the series diverges', formula: ROOT_FORMULA },
  limitComparisonTest: { title: 'Limit comparison test', formula: latex`L=\lim_{k\to\infty}\frac{a_{k}}{b_{k}}` },
  directComparisonTest: { title: 'Comparison test: this factor is bounded, so the rest decides' },
  pSeriesConverges: { title: 'This p-series converges', formula: P_SERIES_FORMULA },
  pSeriesDiverges: { title: 'This p-series diverges', formula: P_SERIES_FORMULA },
  integralTestConverges: { title: 'Integral test: the series converges', formula: INTEGRAL_FORMULA },
  integralTestDiverges: { title: 'Integral test: the series diverges', formula: INTEGRAL_FORMULA },
  productFactorTerm: { title: 'Factor the general term' },
  productOfFactor: {
    title: 'Write as a factorial or a power',
    formula: latex`\prod_{k=1}^{n}k=n!,\quad\prod_{k=1}^{n}c=c^{n}`,
  },
  telescopingProduct: {
    title: 'Telescoping product: the inner factors cancel',
    formula: latex`\prod_{k=1}^{n}\frac{b_{k+1}}{b_{k}}=\frac{b_{n+1}}{b_{1}}`,
  },
  productCombineFactors: { title: 'Multiply the products of the factors and cancel' },
  productWithZeroFactor: { title: 'One of the factors is 0' },
  productThroughLogarithms: {
    title: 'Take the logarithm of the product',
    formula: latex`\ln\prod a_{k}=\sum\ln a_{k}`,
  },
  productTendsToZero: { title: 'The logarithm tends to −∞, so the product tends to 0' },
  knownProduct: { title: 'Use the known value of this standard product' },
  limitOfPartialProducts: { title: 'Take the limit of the partial products' },
} satisfies RuleTable;

export const SERIES_MESSAGES = {
  invalidSumBounds: 'The bounds of a sum or product must be integers or other unknowns. Only the upper bound can be ∞.',
  sumUnsolved: "Surd couldn't find a formula for this sum.",
  productUnsolved: "Surd couldn't find a formula for this product.",
  laterTermUndefined: 'One of the terms is undefined, so no formula holds for every upper bound.',
  assumesIntegerBound: 'Assumes that {bound} is an integer.',
  noSolutionWithIntegerBounds: "Surd couldn't find a solution for which the bounds of the sum or product are integers.",
  convergenceUnknown: "Surd couldn't tell whether this converges.",
  convergentSumUnsolved: "This converges, but Surd couldn't find its value.",
} satisfies MessageTable;
