import type { MessageTable, RuleTable } from './types';

export const DISCRETE_RULES = {
  setUnion: { title: 'List every element of the sets once' },
  markCommonElements: { title: 'Find the elements that the sets share' },
  setIntersection: { title: 'Keep only the shared elements' },
  setDifference: { title: 'Remove the shared elements from the first set' },
  disjointSets: { title: 'The sets share no element' },
  setMember: { title: 'The set has an equal element' },
  setNonMember: { title: 'No element of the set is equal to it' },

  expandIntegerFactorial: {
    title: 'Multiply the whole numbers from {n} down to 1',
    formula: 'n!=n(n-1)\\cdots 2\\cdot 1',
  },
  trivialFactorial: { title: '0! and 1! are 1 by definition' },
  combinationFormula: { title: 'Combinations formula', formula: '\\binom{n}{r}=\\frac{n!}{r!\\,(n-r)!}' },
  permutationFormula: { title: 'Permutations formula', formula: '{}^{n}P_{r}=\\frac{n!}{(n-r)!}' },
  cancelCommonFactorial: { title: 'Cancel {factorial}' },
  tooFewItems: { title: 'There is no way to pick {r} items from {n}' },

  euclideanAlgorithm: { title: "Euclid's algorithm", formula: '\\gcd(a,b)=\\gcd(b,\\ a\\bmod b)' },
  divideWithRemainder: { title: 'Divide {dividend} by {divisor} and keep the remainder' },
  lastNonZeroRemainder: {
    title: "Euclid's algorithm ends: the last divisor is the gcd",
    formula: '\\gcd(a,b)=\\gcd(b,\\ a\\bmod b)',
  },
  lcmFromGcd: { title: 'Divide the product by the gcd', formula: '\\operatorname{lcm}(a,b)=\\frac{|ab|}{\\gcd(a,b)}' },
  reduceBase: { title: 'Find the remainder of the base' },
  squareRemainder: { title: 'Square the remainder to double the exponent' },
  multiplyRemainders: { title: 'Multiply the remainders for {exponents}' },
  floorQuotient: { title: 'Divide and round down' },
  subtractMultiple: {
    title: 'Subtract that multiple',
    formula: 'a\\bmod m=a-m\\left\\lfloor\\frac{a}{m}\\right\\rfloor',
  },

  divideByPrime: { title: 'Divide by the prime {prime}' },
  divideByPrimePower: { title: 'Divide by the prime {prime} as often as possible' },
  collectPrimeFactors: { title: 'Write the primes as a product' },
  noPrimeDivisor: { title: 'No prime up to the square root divides {n}, so it is prime' },
  hasProperDivisor: { title: '{n} is divisible by {divisor}, so it is not prime' },
  primeLowerBound: { title: 'A prime is greater than 1' },
  primeFactorization: { title: 'Prime factorisation' },
  combinePrimePowers: { title: 'Multiply one power of each prime, in every way' },

  addListValues: { title: 'Add the values' },
  divideByCount: { title: 'Divide by the number of values', formula: '\\bar{x}=\\frac{1}{n}\\sum x_i' },
  listMean: { title: 'Find the mean', formula: '\\bar{x}=\\frac{1}{n}\\sum x_i' },
  sortListValues: { title: 'Put the values in order and find the middle' },
  averageMiddleValues: { title: 'Average the two middle values' },
  addSquaredDeviations: { title: 'Add the squared differences from the mean' },
  sampleVariance: {
    title: 'Divide by one less than the number of values',
    formula: 's^2=\\frac{1}{n-1}\\sum(x_i-\\bar{x})^2',
  },
  sampleStandardDeviation: { title: 'Take the square root of the variance' },
} satisfies RuleTable;

export const DISCRETE_MESSAGES = {
  setExpected: '{name} needs sets in curly brackets, such as {1,2,3}.',
  membershipDependsOnUnknown: 'That depends on the value of {variable}.',
  lettersAreDistinct: 'Each letter counts as an element of its own.',
  integerExpected: '{name} needs whole numbers.',
  naturalNumberExpected: '{name} needs whole numbers that are 0 or more.',
  realNumberExpected: '{name} needs real numbers.',
  integerTooLarge: 'This number is too large for {name}. Up to {limit} digits always work.',
  divisorsOfZero: 'Every whole number except 0 divides 0, so its divisors have no end.',
  valueListExpected: '{name} needs a list in square brackets, such as [1,2,2,5].',
  tooFewValues: '{name} needs at least two values.',
} satisfies MessageTable;
