import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type ColorRole = keyof typeof palette.light;
export type Colors = Record<ColorRole, string>;

/** A foreground colour paired with a tinted background. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'violet';

export const COLORS: Record<ColorScheme, Colors> = palette;

export const TONES: Record<Tone, { color: ColorRole; backgroundClassName: string }> = {
  neutral: { color: 'secondary', backgroundClassName: 'bg-inset' },
  accent: { color: 'accent', backgroundClassName: 'bg-accent-tint' },
  success: { color: 'success', backgroundClassName: 'bg-success-tint' },
  warning: { color: 'warning', backgroundClassName: 'bg-warning-tint' },
  danger: { color: 'danger', backgroundClassName: 'bg-danger-tint' },
  violet: { color: 'violet', backgroundClassName: 'bg-violet-tint' },
};
