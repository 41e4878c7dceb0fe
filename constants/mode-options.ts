export const ANGLE_MODE_OPTIONS = [
  { value: 'DEG', label: 'DEG', accessibilityLabel: 'Degrees' },
  { value: 'RAD', label: 'RAD', accessibilityLabel: 'Radians' },
] as const;

export const DISPLAY_MODE_OPTIONS = [
  { value: 'exactFirst', label: 'Exact' },
  { value: 'decimalFirst', label: 'Decimal' },
] as const;
