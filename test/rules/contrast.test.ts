import { NOTEBOOK_COLORS } from '../../src/domain/colors';
import { PALETTES } from '../../src/theme/palettes';

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(pair) {
  const [darker, lighter] = pair.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairAll = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each(['light', 'dark'])('the %s theme meets WCAG AA', (scheme) => {
  const palette = PALETTES[scheme];
  const { background, surface, text, primary, tones } = palette;
  const allTones = [...Object.values(tones), ...NOTEBOOK_COLORS.map((color) => color[scheme])];

  test('for every pair of text and background', () => {
    const pairs = [
      ...pairAll(
        [text, primary, ...allTones.map(({ ink }) => ink)],
        [background, surface, tones.neutral.tint],
      ),
      ...allTones.flatMap(({ ink, tint }) => pairAll([ink, text], [tint])),
      ...pairAll([palette.onPrimary], [primary, tones.error.ink]),
      ...pairAll([palette.inverseText, palette.inversePrimary], [palette.inverseSurface]),
    ];
    expect(pairs.filter((pair) => !(computeContrast(pair) >= 4.5))).toEqual([]);
  });

  test('for the track of a switch that is off', () => {
    expect(computeContrast([palette.outline, surface])).toBeGreaterThanOrEqual(3);
  });
});
