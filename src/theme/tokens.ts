// The Tailwind configuration, the app configuration and the SVG drawings all read this file.

const lightColors = {
  background: '#F9F8F6',
  surface: '#FFFFFF',
  surfaceInset: '#F1EFEA',
  /** The selected segment, which stands on surfaceInset. */
  surfaceRaised: '#FFFFFF',
  /** The translucent card on the landscape. */
  surfaceFrosted: '#FFFFFFDB',
  border: '#E8E6E1',
  track: '#2438421F',
  backdrop: '#0A162899',
  text: '#243842',
  textMuted: '#566873',
  primary: '#137386',
  primarySurface: '#E6F1F3',
  onPrimary: '#FFFFFF',
  /** For graphics only: its contrast is too low for text. */
  accent: '#C09D59',
  /** The Stop button and the night band of a day strip. */
  strong: '#243842',
  onStrong: '#FFFFFF',
  warning: '#7A5C1E',
  warningSurface: '#F7F0E1',
  danger: '#B42318',
  dangerSurface: '#FDECEA',
  success: '#067352',
  successSurface: '#E4F5EE',
  headerStart: '#0D5C6B',
  headerEnd: '#137386',
  /** Text and controls on the header gradient and on the chart card. */
  onDark: '#FFFFFF',
  onDarkSurface: '#FFFFFF24',
  chartSurface: '#0F172A',
  chartGrid: '#FFFFFF14',
  chartLine: '#4CC3D9',
  chartSelection: '#E3C47A',
  chartComparison: '#F0A8C8',
  chartLabel: '#9FB0C5',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;
export type ThemeName = 'light' | 'dark';

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0A1628',
  surface: '#142036',
  surfaceInset: '#1A2E48',
  surfaceRaised: '#2A4668',
  surfaceFrosted: '#142036E6',
  border: '#1E3A5A',
  track: '#FFFFFF24',
  backdrop: '#020710B3',
  text: '#F1F5F9',
  textMuted: '#9FB0C5',
  primary: '#4CC3D9',
  primarySurface: '#12344A',
  onPrimary: '#0A1628',
  accent: '#E3C47A',
  strong: '#2A4A70',
  warning: '#E3C47A',
  warningSurface: '#33301F',
  danger: '#F99B93',
  dangerSurface: '#3A1F28',
  success: '#5FD9AC',
  successSurface: '#12362F',
  headerStart: '#0E1F35',
  headerEnd: '#12344A',
  chartSurface: '#142036',
};

export const COLORS_BY_THEME: Record<ThemeName, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

/** `hills` runs from the farthest to the nearest; `sky` and `lake` from top to bottom. */
export const LANDSCAPE_PALETTES = {
  dawn: {
    sky: ['#F7E6C4', '#CFE5DE'],
    hills: ['#9CC5C7', '#5FA3AD', '#2B8394'],
    lake: ['#8CC2C7', '#137386'],
    sun: '#FFF6DC',
    hasDarkSky: false,
  },
  day: {
    sky: ['#C4E4F0', '#E9F3EA'],
    hills: ['#A3CDC6', '#63A9A8', '#2B8394'],
    lake: ['#93CBD4', '#137386'],
    sun: '#FFFBEA',
    hasDarkSky: false,
  },
  dusk: {
    sky: ['#232C52', '#7A5566'],
    hills: ['#4A4E75', '#31406A', '#1C3054'],
    lake: ['#35476B', '#10203A'],
    sun: '#F0C08A',
    hasDarkSky: true,
  },
  night: {
    sky: ['#0A1628', '#1A2E4E'],
    hills: ['#1E3F61', '#163450', '#0F2942'],
    lake: ['#163450', '#0C1C31'],
    sun: '#CFC59E',
    hasDarkSky: true,
  },
} as const;

export type LandscapeName = keyof typeof LANDSCAPE_PALETTES;

/** Android needs one font family per weight. */
export const FONT_FAMILIES = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  black: 'Inter_900Black',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

/** `maxScale` caps the system text size for styles that are large to begin with. */
export const TYPE_SCALE = {
  countdown: { size: 52, lineHeight: 58, tracking: -2, weight: 'black', maxScale: 1.15 },
  title: { size: 28, lineHeight: 34, tracking: -0.8, weight: 'black', maxScale: 1.3 },
  figure: { size: 24, lineHeight: 30, tracking: -0.5, weight: 'black', maxScale: 1.5 },
  heading: { size: 18, lineHeight: 24, tracking: -0.3, weight: 'extrabold', maxScale: 2 },
  body: { size: 16, lineHeight: 22, tracking: 0, weight: 'medium', maxScale: 2 },
  secondary: { size: 15, lineHeight: 20, tracking: 0, weight: 'medium', maxScale: 2 },
  caption: { size: 13, lineHeight: 18, tracking: 0, weight: 'medium', maxScale: 2 },
  label: { size: 13, lineHeight: 18, tracking: 0.8, weight: 'extrabold', maxScale: 2 },
  /** The second line of a header or of a ring. */
  subtitle: { size: 15, lineHeight: 20, tracking: 0, weight: 'medium', maxScale: 1.3 },
  /** Tab labels and chart axes, whose space is fixed. */
  compact: { size: 13, lineHeight: 16, tracking: -0.1, weight: 'semibold', maxScale: 1.1 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export const RADII = { header: 36, card: 28, button: 22, input: 18 } as const;

export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 48;
export const CARD_SHADOW = '0px 4px 14px #0A16280D';
