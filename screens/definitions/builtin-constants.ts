import {
  BUILTIN_CONSTANTS,
  type MATH_CONSTANTS,
  PHYSICAL_CONSTANTS,
  type PhysicalConstantMetadata,
} from '@/engine/builtins/constants';
import { formatDecimalText } from '@/lib/formatting/notation';

const MATH_CONSTANT_VALUES: Record<keyof typeof MATH_CONSTANTS, string> = {
  pi: '≈ 3.141592654',
  e: '≈ 2.718281828',
  i: 'i² = −1',
  phi: '≈ 1.618033989',
  inf: 'For limits, integrals and sums',
};

const VALUE_TEXTS: Record<string, string> = {
  ...MATH_CONSTANT_VALUES,
  ...Object.fromEntries(Object.entries(PHYSICAL_CONSTANTS).map(([name, constant]) => [name, formatQuantity(constant)])),
};

export const BUILTIN_CONSTANT_ROWS = Object.entries(BUILTIN_CONSTANTS).map(([name, { latex, description }]) => ({
  name,
  latex,
  description,
  valueText: VALUE_TEXTS[name],
}));

function formatQuantity({ value, isDividedByTwoPi, unit }: PhysicalConstantMetadata): string {
  return `${formatDecimalText(value, 'normal')} ${unit.replace(/^1/, '')}${isDividedByTwoPi ? ' ÷ 2π' : ''}`;
}
