import { darkTheme, lightTheme, tones } from '@/constants/theme';

function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((channel) => parseInt(channel, 16)), 1];
}

/** Composites `layers`, given from the opaque bottom layer upwards. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((lower, upper) =>
      [0, 1, 2].map((index) => upper[index] * upper[3] + lower[index] * (1 - upper[3])),
    );
}

function getLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [[...backgroundLayers, textColor], backgroundLayers]
    .map(compositeLayers)
    .map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(textRoles, backgrounds) {
  return textRoles.flatMap((textRole) => backgrounds.map((layers) => [textRole, layers]));
}

const GRADIENT_BACKGROUNDS = [
  ['gradientStart'],
  ['gradientEnd'],
  ['gradientStart', 'gradientOrnament'],
  ['gradientEnd', 'gradientOrnament'],
];
const VERDICT_BACKGROUNDS = [['verdictSuccess'], ['verdictError'], ['verdictNeutral']];

const COLOR_PAIRS = [
  ...createPairs(
    ['text', 'textSecondary', 'accent', 'success', 'warning', 'error'],
    [['background'], ['surface'], ['muted']],
  ),
  ...createPairs(['textPlaceholder'], [['background'], ['surface']]),
  ...createPairs(['text', 'textSecondary'], [['accentTint']]),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, [background]]),
  ['text', ['track']],
  ...createPairs(['onPrimary'], [['primary'], ['destructive']]),
  ...createPairs(['onGradient', 'onGradientSecondary'], GRADIENT_BACKGROUNDS),
  ...GRADIENT_BACKGROUNDS.map((layers) => ['onGradient', [...layers, 'onGradientTranslucent']]),
  ['onGradientFillText', ['onGradientFill']],
  ...createPairs(['onVerdict'], VERDICT_BACKGROUNDS),
  ...VERDICT_BACKGROUNDS.map((layers) => ['onVerdict', [...layers, 'onVerdictTranslucent']]),
  // qrBackground is the worst case behind camera controls: a white preview.
  ...createPairs(
    ['onCamera'],
    [['cameraBackground'], ['qrBackground', 'cameraOverlay'], ['qrBackground', 'cameraControl']],
  ),
  ['qrForeground', ['qrBackground']],
];

describe('getContrastRatio', () => {
  test.each([
    ['#000000', ['#FFFFFF'], 21],
    ['#777777', ['#FFFFFF'], 4.48],
    ['#FFFFFF', ['#FFFFFF', 'rgba(0, 0, 0, 0.6)'], 5.74],
  ])('%s on %j is %d', (textColor, backgroundLayers, expectedRatio) => {
    expect(getContrastRatio(textColor, backgroundLayers)).toBeCloseTo(expectedRatio, 2);
  });
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each(COLOR_PAIRS)('%s on %j reaches 4.5:1', (textRole, backgroundRoles) => {
    const backgroundLayers = backgroundRoles.map((role) => colors[role]);

    expect(getContrastRatio(colors[textRole], backgroundLayers)).toBeGreaterThanOrEqual(4.5);
  });
});
