/** The radical sign of the logo, in a 100 × 100 box. */
export const LOGO_PATH = 'M19 55 29 50 41 74 56 28H81';
export const LOGO_STROKE_WIDTH = 7.5;
