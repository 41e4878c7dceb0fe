import type { MessageTable, RuleTable } from './types';

const latex = String.raw;

const FORMULA_RULES = {
  integralOfConstant: { title: 'Integral of a constant', formula: latex`\int k\,dx=kx` },
  integralPowerRule: { title: 'Power rule', formula: latex`\int x^{n}\,dx=\frac{x^{n+1}}{n+1},\quad n\ne -1` },
  integralOfReciprocal: { title: 'Reciprocal rule', formula: latex`\int\frac{1}{x}\,dx=\ln|x|` },
  integralOfExp: { title: 'Integral of the exponential function', formula: latex`\int e^{x}\,dx=e^{x}` },
  integralOfScaledExp: { title: 'Exponential rule', formula: latex`\int e^{kx}\,dx=\frac{e^{kx}}{k}` },
  integralOfExponential: { title: 'Exponential rule', formula: latex`\int a^{x}\,dx=\frac{a^{x}}{\ln a}` },
  integralOfSin: { title: 'Integral of sine', formula: latex`\int\sin x\,dx=-\cos x` },
  integralOfCos: { title: 'Integral of cosine', formula: latex`\int\cos x\,dx=\sin x` },
  integralOfTan: { title: 'Integral of tangent', formula: latex`\int\tan x\,dx=-\ln|\cos x|` },
  integralOfCot: { title: 'Integral of cotangent', formula: latex`\int\cot x\,dx=\ln|\sin x|` },
  integralOfSec: { title: 'Integral of secant', formula: latex`\int\sec x\,dx=\ln|\sec x+\tan x|` },
  integralOfCsc: { title: 'Integral of cosecant', formula: latex`\int\csc x\,dx=\ln|\csc x-\cot x|` },
  integralOfSecSquared: { title: 'Standard integral', formula: latex`\int\sec^{2}x\,dx=\tan x` },
  integralOfCscSquared: { title: 'Standard integral', formula: latex`\int\csc^{2}x\,dx=-\cot x` },
  integralOfSecTan: { title: 'Standard integral', formula: latex`\int\sec x\tan x\,dx=\sec x` },
  integralOfCscCot: { title: 'Standard integral', formula: latex`\int\csc x\cot x\,dx=-\csc x` },
  integralOfHyperbolic: { title: 'Standard hyperbolic integral' },
  integralArctangentForm: {
    title: 'Inverse tangent form',
    formula: latex`\int\frac{dx}{x^{2}+a^{2}}=\frac{1}{a}\operatorname{atan}\frac{x}{a}`,
  },
  integralLogarithmForm: {
    title: 'Difference of squares form',
    formula: latex`\int\frac{dx}{x^{2}-a^{2}}=\frac{1}{2a}\ln\left|\frac{x-a}{x+a}\right|`,
  },
  integralArcsineForm: {
    title: 'Inverse sine form',
    formula: latex`\int\frac{dx}{\sqrt{a^{2}-x^{2}}}=\operatorname{asin}\frac{x}{a}`,
  },
  integralRootLogarithmForm: {
    title: 'Standard integral',
    formula: latex`\int\frac{dx}{\sqrt{x^{2}+k}}=\ln\left|x+\sqrt{x^{2}+k}\right|`,
  },
  integralOfDerivative: { title: 'Integration undoes differentiation', formula: latex`\int F'(x)\,dx=F(x)` },
} satisfies RuleTable;

const METHOD_RULES = {
  integralSumRule: { title: 'Sum and difference rule', formula: latex`\int(f\pm g)\,dx=\int f\,dx\pm\int g\,dx` },
  integralConstantMultiple: { title: 'Constant multiple rule', formula: latex`\int kf\,dx=k\int f\,dx` },
  addIntegrationConstant: { title: 'Add the constant of integration' },
  integrateEachTerm: { title: 'Integrate each term' },
  integrateTerm: { title: 'Work out the integral' },
  integrateRemainingPart: { title: 'Work out the remaining integral' },
  integralSubstitution: { title: 'Substitution', formula: latex`\int f(g(x))\,g'(x)\,dx=\int f(u)\,du` },
  integralRationalizingSubstitution: { title: 'Rationalising substitution' },
  integralSineSubstitution: {
    title: 'Trigonometric substitution',
    formula: latex`\sqrt{a^{2}-a^{2}\sin^{2}\theta}=a\cos\theta`,
  },
  integralTangentSubstitution: {
    title: 'Trigonometric substitution',
    formula: latex`\sqrt{a^{2}\tan^{2}\theta+a^{2}}=a\sec\theta`,
  },
  integralSecantSubstitution: {
    title: 'Trigonometric substitution',
    formula: latex`\sqrt{a^{2}\sec^{2}\theta-a^{2}}=a\tan\theta`,
  },
  integralWeierstrassSubstitution: {
    title: 'Weierstrass substitution',
    formula: latex`\sin x=\frac{2t}{1+t^{2}},\quad\cos x=\frac{1-t^{2}}{1+t^{2}}`,
  },
  integralSubstituteBack: { title: 'Substitute back' },
  integralChooseParts: { title: 'Choose {u} and d{v}' },
  integrationByParts: { title: 'Integration by parts', formula: latex`\int u\,dv=uv-\int v\,du` },
  integralTabularParts: {
    title: 'Repeated integration by parts',
    formula: latex`\int u\,dv=uv_{1}-u'v_{2}+u''v_{3}-\cdots`,
  },
  integralSolveForIntegral: { title: 'The integral appears on both sides: solve for it' },
  integralReduction: { title: 'Reduction formula' },
  integralSecantReduction: {
    title: 'Reduction formula',
    formula: latex`\int\sec^{n}x\,dx=\frac{\sec^{n-2}x\tan x}{n-1}+\frac{n-2}{n-1}\int\sec^{n-2}x\,dx`,
  },
  integralCosecantReduction: {
    title: 'Reduction formula',
    formula: latex`\int\csc^{n}x\,dx=-\frac{\csc^{n-2}x\cot x}{n-1}+\frac{n-2}{n-1}\int\csc^{n-2}x\,dx`,
  },
  integralQuadraticReduction: {
    title: 'Reduction formula',
    formula: latex`\int\frac{dx}{Q^{n+1}}=\frac{x}{2nkQ^{n}}+\frac{2n-1}{2nk}\int\frac{dx}{Q^{n}},\quad Q=ax^{2}+k`,
  },
  integralHermiteReduction: {
    title: 'Lower the power of the denominator',
    formula: latex`\int\frac{P}{Q^{n}}\,dx=\frac{A}{Q^{n-1}}+\int\frac{B}{Q^{n-1}}\,dx`,
  },
  integralRadicalReduction: {
    title: 'Undetermined coefficients',
    formula: latex`\int\frac{P(x)}{\sqrt{Q}}\,dx=S(x)\sqrt{Q}+k\int\frac{dx}{\sqrt{Q}}`,
  },
  integralRootSum: {
    title: 'Partial fractions at each root of the denominator',
    formula: latex`\int\frac{P}{Q}\,dx=\sum_{Q(r)=0}\frac{P(r)}{Q'(r)}\ln(x-r)`,
  },
  integralLinearArgument: {
    title: 'Standard integral with a linear argument',
    formula: latex`\int f(ax+b)\,dx=\frac{1}{a}F(ax+b)`,
  },
  integralConstantSign: {
    title: 'Treat the sign as a constant on each interval',
    formula: latex`|u|=\operatorname{sign}(u)\cdot u`,
  },
  integralRemoveJumps: { title: 'Choose the constants so that the pieces join' },
  integralRecognizeDerivative: { title: 'Recognise a derivative' },
} satisfies RuleTable;

const REWRITE_RULES = {
  simplifyIntegrand: { title: 'Simplify the integrand' },
  expandIntegrand: { title: 'Expand into separate terms' },
  integralChangeOfBase: { title: 'Change of base', formula: latex`\log_{b}x=\frac{\ln x}{\ln b}` },
  integralCommonBase: { title: 'Write as one exponential', formula: latex`a^{x}=e^{x\ln a}` },
  integralOneFraction: { title: 'Write as a single fraction' },
  integralLongDivision: { title: 'Polynomial long division' },
  integralFactorDenominator: { title: 'Factor and simplify the fraction' },
  integralPartialFractions: { title: 'Partial fractions' },
  integralRealPartialFractions: { title: 'Partial fractions over the real numbers' },
  integralSplitNumerator: { title: 'Split the numerator to match a derivative' },
  integralCompleteSquare: {
    title: 'Complete the square',
    formula: latex`x^{2}+bx=\left(x+\frac{b}{2}\right)^{2}-\frac{b^{2}}{4}`,
  },
  integralRatioIdentity: { title: 'Reciprocal and quotient identities' },
  integralPythagoreanIdentity: { title: 'Pythagorean identity' },
  integralSaveFactor: { title: 'Save a factor for the substitution and use a Pythagorean identity' },
  integralPowerReduction: {
    title: 'Power-reducing identities',
    formula: latex`\sin^{2}x=\frac{1-\cos 2x}{2},\quad\cos^{2}x=\frac{1+\cos 2x}{2},\quad\sin x\cos x=\frac{\sin 2x}{2}`,
  },
  integralProductToSum: { title: 'Product-to-sum identities' },
  integralSumToProduct: { title: 'Sum-to-product identities' },
  integralHalfAngleSquare: {
    title: 'Half-angle identity',
    formula: latex`1+\cos x=2\cos^{2}\frac{x}{2},\quad 1-\cos x=2\sin^{2}\frac{x}{2}`,
  },
  integralWriteInOneRatio: { title: 'Use identities to write it in terms of {ratio}' },
  integralExponentialForm: {
    title: 'Write with exponentials',
    formula: latex`\sinh x=\frac{e^{x}-e^{-x}}{2},\quad\cosh x=\frac{e^{x}+e^{-x}}{2}`,
  },
  integralSimplifyRadical: { title: 'Simplify the radical' },
  integralMergeRadicals: { title: 'Combine the square roots', formula: latex`\sqrt{a}\,\sqrt{b}=\sqrt{ab}` },
  integralConjugate: { title: 'Multiply by the conjugate', formula: latex`(a+b)(a-b)=a^{2}-b^{2}` },
} satisfies RuleTable;

const DEFINITE_RULES = {
  fundamentalTheorem: { title: 'Fundamental theorem of calculus', formula: latex`\int_{a}^{b}f(x)\,dx=F(b)-F(a)` },
  definiteFindAntiderivative: { title: 'Find an antiderivative' },
  definiteLimitAtBound: {
    title: 'Take the limit at this bound',
    formula: latex`\int_{a}^{b}f(x)\,dx=\lim_{t\to b}\int_{a}^{t}f(x)\,dx`,
  },
  integralDiverges: { title: 'The integral has no finite value' },
  definiteComparisonTest: { title: 'Limit comparison with {comparison}, whose integral diverges' },
  definiteEqualBounds: { title: 'Equal bounds', formula: latex`\int_{a}^{a}f(x)\,dx=0` },
  definiteSwapBounds: { title: 'Swap the bounds', formula: latex`\int_{b}^{a}f(x)\,dx=-\int_{a}^{b}f(x)\,dx` },
  definiteSplitAtSingularity: { title: 'Split where the integrand is undefined or not smooth' },
  definiteSplitPiecewise: { title: 'Split where the integrand changes its formula' },
  definiteSplitAtJump: { title: 'Split where the antiderivative may jump' },
  definiteSplitRealLine: { title: 'Split the real line at 0' },
  definiteSelectBranch: { title: 'Use the formula that holds on this interval' },
  definitePart: { title: 'Work out part {position}' },
  definiteAddParts: { title: 'Add the parts' },
  definiteSubstitution: { title: 'Substitute and change the bounds' },
  definiteOddFunction: { title: 'Odd function on a symmetric interval', formula: latex`f(-x)=-f(x)` },
  definiteOddAboutMidpoint: { title: 'The two halves of the interval cancel', formula: latex`f(a+b-x)=-f(x)` },
  definiteReflection: {
    title: 'Average the integral with its reflection',
    formula: latex`\int_{a}^{b}f(x)\,dx=\int_{a}^{b}f(a+b-x)\,dx`,
  },
  definiteNumeratorAsSum: { title: 'Write the numerator as a sum' },
  definitePartsLowerPole: {
    title: 'Integration by parts',
    formula: latex`\int_{0}^{\infty}\frac{f(x)}{x^{n+1}}\,dx=\frac{1}{n!}\int_{0}^{\infty}\frac{f^{(n)}(x)}{x}\,dx`,
  },
  gaussianIntegral: {
    title: 'Gaussian integral',
    formula: latex`\int_{0}^{\infty}e^{-ax^{2}}\,dx=\frac{1}{2}\sqrt{\frac{\pi}{a}}`,
  },
  gaussianCosineIntegral: {
    title: 'Gaussian integral with a cosine',
    formula: latex`\int_{0}^{\infty}e^{-ax^{2}}\cos kx\,dx=\frac{1}{2}\sqrt{\frac{\pi}{a}}\,e^{-k^{2}/(4a)}`,
  },
  gammaIntegral: {
    title: 'Gamma function',
    formula: latex`\int_{0}^{\infty}x^{kp-1}e^{-ax^{k}}\,dx=\frac{\Gamma(p)}{|k|\,a^{p}},\quad\Gamma\left(\frac{1}{2}\right)=\sqrt{\pi}`,
  },
  wallisIntegral: {
    title: "Wallis's formula for even powers",
    formula: latex`\int_{0}^{\pi/2}\sin^{m}x\cos^{n}x\,dx=\frac{(m-1)!!\,(n-1)!!}{(m+n)!!}\cdot\frac{\pi}{2}`,
  },
  eulerIntegral: {
    title: "Euler's integral",
    formula: latex`\int_{0}^{\infty}\frac{x^{p-1}}{x^{k}+1}\,dx=\frac{\pi}{k\sin(p\pi/k)}`,
  },
  dirichletIntegral: {
    title: 'Dirichlet integral',
    formula: latex`\int_{0}^{\infty}\frac{\sin bx}{x}\,dx=\frac{\pi}{2},\quad\int_{0}^{\infty}\frac{e^{-ax}\sin bx}{x}\,dx=\operatorname{atan}\frac{b}{a}`,
  },
  frullaniIntegral: {
    title: 'Frullani integral',
    formula: latex`\int_{0}^{\infty}\frac{f(ax)-f(bx)}{x}\,dx=f(0)\ln\frac{b}{a}`,
  },
  fresnelIntegral: {
    title: 'Fresnel integral',
    formula: latex`\int_{0}^{\infty}\sin x^{2}\,dx=\int_{0}^{\infty}\cos x^{2}\,dx=\sqrt{\frac{\pi}{8}}`,
  },
  laplaceIntegral: {
    title: 'Laplace integral',
    formula: latex`\int_{0}^{\infty}\frac{a\cos kx}{x^{2}+a^{2}}\,dx=\int_{0}^{\infty}\frac{x\sin kx}{x^{2}+a^{2}}\,dx=\frac{\pi}{2}e^{-ak}`,
  },
  zetaIntegral: {
    title: 'Integrate the geometric series term by term',
    formula: latex`\int_{0}^{\infty}\frac{x^{n}}{e^{x}\mp 1}\,dx=n!\sum_{k=1}^{\infty}\frac{(\pm 1)^{k+1}}{k^{n+1}}`,
  },
  dilogarithmIntegral: {
    title: 'Integrate the power series term by term',
    formula: latex`\int_{0}^{1}\frac{\ln(1\mp x)}{x}\,dx=-\sum_{k=1}^{\infty}\frac{(\pm 1)^{k}}{k^{2}}`,
  },
  logSineIntegral: {
    title: "Euler's log-sine integral",
    formula: latex`\int_{0}^{\pi/2}\ln\sin x\,dx=\int_{0}^{\pi/2}\ln\cos x\,dx=-\frac{\pi}{2}\ln 2`,
  },
} satisfies RuleTable;

export const INTEGRAL_RULES = { ...FORMULA_RULES, ...METHOD_RULES, ...REWRITE_RULES, ...DEFINITE_RULES };

export const INTEGRAL_MESSAGES = {
  antiderivativeNotFound:
    "Surd couldn't find an antiderivative. There may be none in standard functions. Add bounds to get a numeric value.",
  definiteIntegralNotConverged:
    "Surd couldn't find a reliable value for this integral. It may diverge or oscillate too much.",
  definiteIntegralNeedsNumbers:
    "Surd couldn't find a formula for this integral. Give the other letters values and try again.",
  innerFormulaHasCases:
    "An inner integral or sum has different formulas for different values, and Surd couldn't combine them.",
  integrandUndefined: 'The expression to integrate is undefined.',
  integrandNotReal:
    'The expression to integrate has no real value between {lowerBound} and {upperBound}. Check the bounds.',
  integralBoundNotReal: 'The bounds of an integral must be real numbers or ±∞.',
  assumesConditions: 'Assumes {conditions}.',
  integralAssumesContinuity: 'Holds when the expression is defined everywhere between the bounds.',
  integralIsNumeric: 'No exact value was found, so this one comes from numerical integration.',
} satisfies MessageTable;
