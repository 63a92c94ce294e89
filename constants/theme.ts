import type { TextStyle } from 'react-native';

/** Colours of surfaces that look the same in both schemes. */
const fixedColors = {
  transparent: 'transparent',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  destructive: '#B91C1C',
  overlay: 'rgba(2, 6, 23, 0.5)',
  switchThumb: '#FFFFFF',

  gradientStart: '#4F46E5',
  gradientEnd: '#7C3AED',
  gradientOrnament: 'rgba(255, 255, 255, 0.08)',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F8F7FF',
  onGradientFill: '#FFFFFF',
  onGradientFillText: '#4338CA',
  // A white tint would take white text below 4.5:1 on gradientEnd.
  onGradientTranslucent: 'rgba(30, 27, 75, 0.26)',

  verdictSuccess: '#047857',
  verdictError: '#B91C1C',
  verdictNeutral: '#334155',
  onVerdict: '#FFFFFF',
  onVerdictTranslucent: 'rgba(2, 6, 23, 0.22)',

  cameraBackground: '#020617',
  cameraOverlay: 'rgba(2, 6, 23, 0.62)',
  cameraControl: 'rgba(51, 65, 85, 0.85)',
  onCamera: '#FFFFFF',

  qrForeground: '#0F172A',
  qrBackground: '#FFFFFF',
};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  divider: '#EEF2F6',
  track: '#E2E8F0',
  control: '#8593A8',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  textPlaceholder: '#64748B',
  accent: '#4F46E5',
  accentTint: '#EEF2FF',
  success: '#047857',
  successTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFF7ED',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  chartBar: '#C7D2FE',
  chartBarActive: '#4F46E5',
};

export type ColorRole = keyof typeof lightColors;
type ThemeColors = Record<ColorRole, string>;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  muted: '#334155',
  border: '#334155',
  divider: '#2B384C',
  track: '#334155',
  control: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#A8B5C8',
  textPlaceholder: '#8896AB',
  accent: '#A5B4FC',
  accentTint: '#312E81',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#451A03',
  error: '#FCA5A5',
  errorTint: '#450A0A',
  chartBar: '#4338CA',
  chartBarActive: '#A5B4FC',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** The palette of the mark and illustrations, shared by both schemes. Never used for text. */
export const artworkColors = {
  white: '#FFFFFF',
  outline: '#312E81',
  indigo: '#818CF8',
  amber: '#FBBF24',
  amberLight: '#FEF3C7',
  amberDark: '#D97706',
  orange: '#FB923C',
  red: '#F43F5E',
  pink: '#F9A8D4',
  green: '#34D399',
  greenDark: '#059669',
} as const;

export interface ColorPair {
  foreground: ColorRole;
  background: ColorRole;
}

export const tones = {
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'text', background: 'muted' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  badge: 6,
  control: 12,
  tile: 14,
  card: 16,
  chip: 20,
  sheet: 24,
  full: 999,
} as const;

export const size = {
  touchTarget: 48,
  control: 52,
  tile: 44,
  tileLarge: 80,
  iconSmall: 16,
  icon: 22,
  iconLarge: 40,
  screenPadding: spacing.xl,
  /** Windows below these dimensions get the compact layouts. */
  compactWidth: 360,
  compactHeight: 700,
} as const;

export const opacity = { pressed: 0.72, disabled: 0.5 } as const;

export const shadow = {
  // The 1-point ring keeps a card distinct on a sheet, which has the same surface colour.
  card: { boxShadow: '0 0 0 1px rgba(148, 163, 184, 0.12), 0 1px 3px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
} as const;

export const durationMs = { normal: 260, slow: 420, pulse: 800 } as const;

export const fontFamily = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamily;

export const textStyles = {
  amountLarge: { fontFamily: extraBold, fontSize: 64, lineHeight: 76, letterSpacing: -1.5 },
  amount: { fontFamily: extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.9 },
  headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subheadline: { fontFamily: semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  row: { fontFamily: semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: regular, fontSize: 18, lineHeight: 26 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
