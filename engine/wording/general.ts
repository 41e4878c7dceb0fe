import type { MessageTable, RuleTable } from './types';

export const GENERAL_RULES = {
  simplify: { title: 'Simplify' },
  workOutPart: { title: 'Work out this part first' },
  substituteParts: { title: 'Put the parts back' },
  substituteValue: { title: 'Substitute {substitution}' },
  convertToRadians: { title: 'Convert degrees to radians', formula: String.raw`1^{\circ}=\frac{\pi}{180}\text{ rad}` },
  convertToDegrees: { title: 'Write the result in degrees' },
} satisfies RuleTable;

export const GENERAL_MESSAGES = {
  unsolved: "Surd couldn't work this out.",
  undecidable: "Surd can't tell for certain, because the values are too close together.",
  tooLarge: 'The result is too large to work out.',
  noEstablishedDigit: 'The values are not known precisely enough to give a digit of this result.',
  undefinedName: 'Undefined: {name}',
  circularDefinition: 'Circular definition',
  invalidDefinition: 'The definition of {name} has a mistake. {reason}',
  argumentCount: 'Write it as {signature}.',
  variableExpected: 'The variable must be a name, as in {signature}.',
  variableAmbiguous: 'There are several unknowns. Name the variable, as in {operator}(…, {variable}).',
  primeNeedsOneParameter: "{name} has several parameters, so use diff(…, x) in place of {name}'.",
  severalUnknowns: 'There are several unknowns. Use solve(expr, var), as in solve(…, {variable}).',
  valueExpected: "An equation or a result in words can't be part of a calculation.",
  conditionExpected: 'This needs an equation or an inequality.',
  scalarExpected: 'This needs a number or an expression, not a vector, a matrix or a set.',
  scalarArgumentExpected: '{name} needs a number or an expression, not a vector, a matrix or a set.',
  numericArgumentsExpected: '{name} needs numbers, not unknowns.',
  arithmeticOnSet: 'Sets combine with ∪, ∩ and \\, not with arithmetic.',
  unequalRows: 'Every row of a matrix needs the same number of entries.',
  unequalSides: 'The two sides of the equation have different sizes.',
  anglesInRadians: 'In radians',
  anglesInDegrees: 'In degrees',
  physicalConstant: '{description}: {name} = {value} {unit}',
  definedVariable: '{name} is defined as {value}.',
} satisfies MessageTable;
