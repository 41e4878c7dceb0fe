import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PATH_UNITS_PER_EM } from '@/lib/typesetting/types';

import { MathCanvas } from './MathCanvas';

it('draws one em at the font size when the region has a fractional size', () => {
  render(<MathCanvas region={{ x: 0, y: 0, width: 10.33, height: 1.16 }} size={18} />);
  const { style, vbWidth, vbHeight } = screen.root.props;
  const { width, height } = StyleSheet.flatten(style);
  expect((width / vbWidth) * PATH_UNITS_PER_EM).toBeCloseTo(18, 1);
  expect((height / vbHeight) * PATH_UNITS_PER_EM).toBeCloseTo(18, 1);
});
