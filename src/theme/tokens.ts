import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0E7490',
  primaryPressed: '#155E75',
  primaryTint: '#D7F5FA',
  accent: '#A5F3FC',
  accentPressed: '#7DE3F3',

  text: '#164E63',
  textSecondary: '#46707F',
  textOnDark: '#FFFFFF',
  textOnDarkSecondary: '#CDEBF2',

  background: '#ECFEFF',
  surface: '#FFFFFF',
  surfaceMuted: '#E8F1F6',
  surfaceDark: '#103B4C',
  surfaceDarkRaised: '#2C5261',
  border: '#B5E8F2',
  borderStrong: '#6B9BAB',
  divider: '#DDEEF3',
  overlay: 'rgba(16, 59, 76, 0.5)',
  transparent: 'transparent',

  success: '#065F46',
  successTint: '#D9F2E5',
  warning: '#92510A',
  warningTint: '#FDF0DC',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  star: '#F59E0B',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  info: { foreground: 'primaryPressed', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 8, field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 52,
  iconSmall: 15,
  icon: 20,
  iconLarge: 24,
} as const;

export const durations = { fadeMs: 180 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

// Each name is both a file in assets/fonts and its PostScript name, so no style sets fontWeight.
export const fonts = {
  display: 'Lexend-SemiBold',
  displayBold: 'Lexend-Bold',
  body: 'SourceSans3-Regular',
  bodyStrong: 'SourceSans3-Semibold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.displayBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  display: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.body, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: fonts.display,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
