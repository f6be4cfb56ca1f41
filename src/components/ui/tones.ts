import type { ColorName } from '../../theme/tokens';

export const TONE_COLORS = {
  neutral: { foreground: 'textMuted', background: 'surfaceInset' },
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  onDark: { foreground: 'onDark', background: 'onDarkSurface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
