import { COLORS_BY_SCHEME, GRADIENT_COLORS, TONE_BACKGROUNDS } from './colors';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceMuted'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    ...SURFACES,
    'surfaceSelected',
    'accentSubtle',
    ...Object.values(TONE_BACKGROUNDS),
  ],
  textSecondary: [...SURFACES, 'accentSubtle'],
  positive: [...SURFACES, 'accentTint'],
  danger: [...SURFACES, 'dangerTint'],
  violet: ['violetTint'],
  onPrimary: ['text', 'danger'],
  ink: ['accent', 'pending', ...GRADIENT_COLORS],
  inkSecondary: GRADIENT_COLORS,
  onInk: ['ink'],
  onStage: ['stageHighlight', 'toast'],
  onStageSecondary: ['stageHighlight'],
};

/** The relative luminance that WCAG defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const ratio =
    (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each(Object.entries(COLORS_BY_SCHEME))(
  'keeps all %s text at a contrast of 4.5',
  (_, colors) => {
    const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
      ([text, backgrounds]) =>
        backgrounds
          .filter(
            background =>
              getContrast(colors[text], colors[background] ?? background) <
              MIN_CONTRAST,
          )
          .map(background => `${text} on ${background}`),
    );

    expect(failingPairs).toEqual([]);
  },
);
