import {PALETTES} from './colors';

const SURFACES = ['background', 'card', 'muted'];
const TONE_NAMES = ['accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...['foreground', 'secondary', ...TONE_NAMES].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ...TONE_NAMES.flatMap(tone => [
    [tone, `${tone}-tint`],
    ['foreground', `${tone}-tint`],
  ]),
  ['secondary', 'accent-tint'],
  ['background', 'foreground'],
  ['on-fill', 'primary'],
  ['on-fill', 'danger-fill'],
  ['on-fill', 'hero'],
  ['on-hero', 'hero'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'card'],
  ['on-fill', 'success-fill'],
];

function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex, secondHex) {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)(
    '%s graphics on %s have a contrast of at least 3',
    (graphic, surface) => {
      expect(getContrastRatio(palette[graphic], palette[surface])).toBeGreaterThanOrEqual(3);
    },
  );
});
