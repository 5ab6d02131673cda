import { palettes } from './colors';

const TONES = ['success', 'warning', 'danger', 'info', 'neutral'];
const TEXT_ON_BACKGROUND = [
  ...['text', 'textSecondary', 'link', 'success', 'warning', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceVariant', 'progressTrack'].map((background) => [
      text,
      background,
    ]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Background`]),
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
  it.each(TEXT_ON_BACKGROUND)('gives %s on %s a contrast of at least 4.5', (...colorNames) => {
    const luminances = colorNames.map((name) => computeLuminance(palettes[themeName][name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
