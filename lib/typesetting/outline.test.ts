import svgpath from 'svgpath';

import { printGlyph } from './outline';

it.each([
  { scale: 1, x: 0, expected: 'M10 80L30 60ZM50 40L70 20Z' },
  { scale: 1, x: 200, expected: 'M210 80L230 60ZM250 40L270 20Z' },
  { scale: 0.5, x: 200, expected: 'M205 90L215 80ZM225 70L235 60Z' },
])('transforms each contour of a glyph with scale $scale at x = $x', ({ scale, x, expected }) => {
  const path = printGlyph('M10 20L30 40ZM50 60L70 80Z', { scaleX: scale, scaleY: -scale, x, y: 100 });
  expect(svgpath(path).abs().toString()).toBe(`M${x} 100${expected}`);
});
