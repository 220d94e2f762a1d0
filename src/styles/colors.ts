/** Colours that are the same in both schemes. */
const constantColors = {
  accent: '#53EFAE',
  pending: '#F0BF54',
  toggle: '#10BC74',
  /** Text and tiles on the gradient, the accent and the pending colour. */
  ink: '#252233',
  inkSecondary: '#45465A',
  onInk: '#A0F5A0',
  gradientControl: 'rgba(255, 255, 255, 0.65)',
  /** The dark background behind a piece. */
  stage: '#252233',
  stageHighlight: '#454063',
  stageControl: 'rgba(110, 107, 125, 0.45)',
  onStage: '#FFFFFF',
  onStageSecondary: '#C4C2D1',
  black: '#000000',
  shadow: 'rgba(37, 34, 51, 0.07)',
  pieceShadow: 'rgba(10, 8, 20, 0.28)',
  transparent: 'transparent',
};

const lightColors = {
  ...constantColors,
  text: '#252233',
  textSecondary: '#666B73',
  onPrimary: '#FFFFFF',
  background: '#F6F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F2',
  surfaceSelected: '#FFFFFF',
  border: '#E5E5EA',
  controlBorder: '#D5D7DD',
  borderStrong: '#B9BCC4',
  skeleton: '#E6E9EC',
  backdrop: 'rgba(27, 22, 48, 0.7)',
  toast: '#3A3747',
  positive: '#087A4B',
  danger: '#C62F35',
  violet: '#5249B5',
  accentSubtle: '#F0FDF7',
  accentTint: '#D5FAEA',
  accentBorder: '#A5F0D0',
  violetTint: '#E6E3FC',
  violetBorder: '#CFCAFA',
  cyanTint: '#E1F8FC',
  pendingTint: '#FCF0D2',
  dangerTint: '#FDECEC',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...constantColors,
  text: '#F4F3F8',
  textSecondary: '#A9A7B8',
  onPrimary: '#252233',
  background: '#15131D',
  surface: '#252233',
  surfaceMuted: '#322E44',
  surfaceSelected: '#504B6B',
  border: '#3B374E',
  controlBorder: '#565170',
  borderStrong: '#67627F',
  skeleton: '#322E44',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  toast: '#504B6B',
  positive: '#53EFAE',
  danger: '#FCA1A2',
  violet: '#D1CCFF',
  accentSubtle: '#243238',
  accentTint: '#24493F',
  accentBorder: '#33735C',
  violetTint: '#3F396A',
  violetBorder: '#5B5496',
  cyanTint: '#254251',
  pendingTint: '#4A3D25',
  dangerTint: '#4A2833',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS_BY_SCHEME;

/** From bottom left to top right. */
export const GRADIENT_COLORS = ['#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'];

export const CHART_COLORS = {
  green: '#53EFAE',
  violet: '#9D97E9',
  amber: '#F0BF54',
  cyan: '#72E1F5',
};

export const TONE_BACKGROUNDS = {
  neutral: 'surfaceMuted',
  info: 'violetTint',
  positive: 'accentTint',
  pending: 'pendingTint',
  danger: 'dangerTint',
} satisfies Record<string, ColorName>;

export type Tone = keyof typeof TONE_BACKGROUNDS;
