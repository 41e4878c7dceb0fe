import type { MessageTable, RuleTable } from './types';

const latex = String.raw;

export const DERIVATIVE_RULES = {
  derivativeOfConstant: { title: 'Derivative of a constant', formula: latex`c'=0` },
  derivativeOfVariable: { title: 'Derivative of the variable', formula: latex`x'=1` },
  derivativeOfLinearTerm: { title: 'Derivative of a linear term', formula: latex`(cx)'=c` },
  derivativeSumRule: { title: 'Sum and difference rule', formula: latex`(u\pm v)'=u'\pm v'` },
  derivativeConstantMultipleRule: { title: 'Constant multiple rule', formula: latex`(cu)'=cu'` },
  derivativePowerRule: { title: 'Power rule', formula: latex`(x^{n})'=nx^{n-1}` },
  productRule: { title: 'Product rule', formula: latex`(uv)'=u'v+uv'` },
  quotientRule: { title: 'Quotient rule', formula: latex`\left(\frac{u}{v}\right)'=\frac{u'v-uv'}{v^{2}}` },
  chainRule: { title: 'Chain rule', formula: latex`\frac{d}{dx}f(u)=f'(u)\cdot\frac{du}{dx}` },
  nameInnerFunction: { title: 'Name the inner function' },
  logarithmicDifferentiation: { title: 'Logarithmic differentiation', formula: latex`(u^{v})'=u^{v}\,(v\ln u)'` },
  rewriteBeforeDifferentiating: { title: 'Rewrite before differentiating' },
  differentiateEachTerm: { title: 'Differentiate each term' },
  differentiateEachFactor: { title: 'Differentiate each factor' },
  differentiateQuotientParts: { title: 'Differentiate the numerator and the denominator' },
  differentiateInnerFunction: { title: 'Differentiate the inner function' },
  differentiateRemainingPart: { title: 'Differentiate what is left' },
  derivativeOfOrder: { title: 'Derivative of order {order}' },
  derivativeOfExp: { title: 'Derivative of the exponential function', formula: latex`(e^{x})'=e^{x}` },
  derivativeOfExponential: { title: 'Exponential rule', formula: latex`(a^{x})'=a^{x}\ln a` },
  derivativeOfLn: { title: 'Derivative of the natural logarithm', formula: latex`(\ln x)'=\frac{1}{x}` },
  derivativeOfLog: { title: 'Derivative of a logarithm', formula: latex`(\log_{b}x)'=\frac{1}{x\ln b}` },
  derivativeOfAbs: { title: 'Derivative of the absolute value', formula: latex`|x|'=\frac{x}{|x|}` },
  derivativeOfStepFunction: { title: 'A step function is constant between its jumps' },
  derivativeOfComplexPart: { title: 'Differentiate the real and imaginary parts separately' },
  derivativeOfSin: { title: 'Derivative of sine', formula: latex`(\sin x)'=\cos x` },
  derivativeOfCos: { title: 'Derivative of cosine', formula: latex`(\cos x)'=-\sin x` },
  derivativeOfTan: { title: 'Derivative of tangent', formula: latex`(\tan x)'=\sec^{2}x` },
  derivativeOfCot: { title: 'Derivative of cotangent', formula: latex`(\cot x)'=-\csc^{2}x` },
  derivativeOfSec: { title: 'Derivative of secant', formula: latex`(\sec x)'=\sec x\tan x` },
  derivativeOfCsc: { title: 'Derivative of cosecant', formula: latex`(\csc x)'=-\csc x\cot x` },
  derivativeOfAsin: {
    title: 'Derivative of inverse sine',
    formula: latex`(\operatorname{asin}x)'=\frac{1}{\sqrt{1-x^{2}}}`,
  },
  derivativeOfAcos: {
    title: 'Derivative of inverse cosine',
    formula: latex`(\operatorname{acos}x)'=-\frac{1}{\sqrt{1-x^{2}}}`,
  },
  derivativeOfAtan: {
    title: 'Derivative of inverse tangent',
    formula: latex`(\operatorname{atan}x)'=\frac{1}{x^{2}+1}`,
  },
  derivativeOfAcot: {
    title: 'Derivative of inverse cotangent',
    formula: latex`(\operatorname{acot}x)'=-\frac{1}{x^{2}+1}`,
  },
  derivativeOfAsec: {
    title: 'Derivative of inverse secant',
    formula: latex`(\operatorname{asec}x)'=\frac{1}{|x|\sqrt{x^{2}-1}}`,
  },
  derivativeOfAcsc: {
    title: 'Derivative of inverse cosecant',
    formula: latex`(\operatorname{acsc}x)'=-\frac{1}{|x|\sqrt{x^{2}-1}}`,
  },
  derivativeOfSinh: { title: 'Derivative of hyperbolic sine', formula: latex`(\sinh x)'=\cosh x` },
  derivativeOfCosh: { title: 'Derivative of hyperbolic cosine', formula: latex`(\cosh x)'=\sinh x` },
  derivativeOfTanh: { title: 'Derivative of hyperbolic tangent', formula: latex`(\tanh x)'=\operatorname{sech}^{2}x` },
  derivativeOfCoth: {
    title: 'Derivative of hyperbolic cotangent',
    formula: latex`(\coth x)'=-\operatorname{csch}^{2}x`,
  },
  derivativeOfSech: {
    title: 'Derivative of hyperbolic secant',
    formula: latex`(\operatorname{sech}x)'=-\operatorname{sech}x\tanh x`,
  },
  derivativeOfCsch: {
    title: 'Derivative of hyperbolic cosecant',
    formula: latex`(\operatorname{csch}x)'=-\operatorname{csch}x\coth x`,
  },
  derivativeOfAsinh: {
    title: 'Derivative of inverse hyperbolic sine',
    formula: latex`(\operatorname{asinh}x)'=\frac{1}{\sqrt{x^{2}+1}}`,
  },
  derivativeOfAcosh: {
    title: 'Derivative of inverse hyperbolic cosine',
    formula: latex`(\operatorname{acosh}x)'=\frac{1}{\sqrt{x^{2}-1}}`,
  },
  derivativeOfAtanh: {
    title: 'Derivative of inverse hyperbolic tangent',
    formula: latex`(\operatorname{atanh}x)'=\frac{1}{1-x^{2}}`,
  },
  derivativeByDefinition: {
    title: 'Definition of the derivative',
    formula: latex`f'(a)=\lim_{x\to a}\frac{f(x)-f(a)}{x-a}`,
  },
  derivativeOfIntegral: {
    title: 'Fundamental theorem of calculus',
    formula: latex`\frac{d}{dx}\int_{a}^{u}f(t)\,dt=f(u)\cdot\frac{du}{dx}`,
  },
  taylorDerivatives: { title: 'Evaluate the function and its derivatives at {point}' },
  taylorFunctionValue: { title: 'Value of the function' },
  taylorWorkOutCoefficients: { title: 'Work out the coefficients' },
  taylorIntegrateTerms: { title: 'Integrate term by term' },
  taylorFormula: { title: "Taylor's formula", formula: latex`\sum_{k=0}^{n}\frac{f^{(k)}(a)}{k!}(x-a)^{k}` },
} satisfies RuleTable;

export const DERIVATIVE_MESSAGES = {
  notDifferentiable: "Surd can't differentiate {expression}.",
  invalidDerivativeOrder: 'The order of a derivative must be a whole number from 0 to {maximum}.',
  invalidTaylorDegree: 'The degree must be a whole number from 0 to {maximum}.',
  noTaylorPolynomial:
    "Surd couldn't find a Taylor polynomial of that degree at {variable} = {point}. The function may not be smooth there.",
} satisfies MessageTable;
