import { buildColors, DISPLAY_GRADIENT } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the WCAG relative luminance of `layers`, composited from the first (bottom) to the last. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) => channels.map((value, index) => value * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** A text color, then its background layers. */
const COLOR_USES = [
  ['foregroundTertiary', 'backgroundScreen'],
  ['foregroundTertiary', 'backgroundContainer'],
  ['foregroundTertiary', 'backgroundControl'],
  ['tintForeground', 'backgroundScreen', 'tintContainer'],
  ['tintForeground', 'backgroundContainer', 'tintContainer'],
  ['symbolForeground', 'symbolContainer'],
  ['statusDanger', 'statusDangerContainer'],
  ['statusWarning', 'statusWarningContainer'],
  ['onSolid', 'tintSolid'],
  ['onSolid', 'destructiveSolid'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  it.each(['blue', 'indigo', 'teal', 'violet', 'orange'])(
    'has a text contrast of 4.5 with the %s accent',
    (accentName) => {
      const colors = buildColors(scheme, accentName);
      const failingUses = COLOR_USES.filter(
        ([text, ...layers]) =>
          computeContrastRatio(
            colors[text],
            layers.map((name) => colors[name]),
          ) < MIN_CONTRAST_RATIO,
      );
      expect(failingUses).toEqual([]);
    },
  );
});

it.each(DISPLAY_GRADIENT.colors.slice(0, -1))('has a text contrast of 4.5 on the gradient stop %s', (stopColor) => {
  const { displaySecondary } = buildColors('light', 'blue');
  expect(computeContrastRatio(displaySecondary, [stopColor])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
