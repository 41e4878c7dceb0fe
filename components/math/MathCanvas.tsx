import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { type MathBox, PATH_UNITS_PER_EM } from '@/lib/typesetting/types';

interface MathCanvasProps {
  /** The part of the math that is drawn, in em. */
  region: MathBox;
  /** The point of the math, in em, that is at the parent's top left corner. */
  origin?: Pick<MathBox, 'x' | 'y'>;
  /** The font size. */
  size: number;
  /** Shapes in path units. */
  children: ReactNode;
}

/**
 * An absolutely positioned `Svg` in which one em is exactly `size`. On a phone, `Svg` truncates its width and height to
 * integers and layout rounds them to pixels. With a preserved aspect ratio, the height's error would scale the width.
 */
export function MathCanvas({ region, origin = { x: 0, y: 0 }, size, children }: MathCanvasProps) {
  const [width, height] = [Math.ceil(region.width * size), Math.ceil(region.height * size)];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[region.x, region.y, width / size, height / size].map(convertToPathUnits).join(' ')}
      preserveAspectRatio="none"
      style={{ position: 'absolute', left: (region.x - origin.x) * size, top: (region.y - origin.y) * size }}
    >
      {children}
    </Svg>
  );
}

export function convertToPathUnits(lengthEm: number): number {
  return Math.round(lengthEm * PATH_UNITS_PER_EM);
}
