/** By input: the labels of the keys that enter it, starting on the Basic tab. */
export const KEY_SEQUENCES = {
  '1/3+1/6': ['1', 'Divide', '3', 'Plus', '1', 'Divide', '6'],
  'x^2-5x+6=0': ['x', 'Power', '2', 'Minus', '5', 'x', 'Plus', '6', 'Equation', '0'],
  'x^2+1=0': ['x', 'Power', '2', 'Plus', '1', 'Equation', '0'],
  'd/dx(sin(x)*x)': ['Calculus', 'Derivative', 'Sine', 'x', 'Close bracket', 'Times', 'x'],
  '∫(x^2,x,0,3)': ['Calculus', 'Definite integral', 'x', 'Power', '2', 'Move right', '0', 'Move right', '3'],
  'lim(sin(x)/x,x,0)': ['Calculus', 'Limit', 'Sine', 'x', 'Close bracket', 'Divide', 'x', 'Move right', '0'],
  'f(3)': ['Insert f', '3'],
  'sin(30)': ['Functions', 'Sine', '3', '0'],
};
