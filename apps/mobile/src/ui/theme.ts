import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  text: '#0F1B2D',
  secondaryText: '#55627A',
  divider: '#DFE4EC',
  outline: '#7C89A0',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7EEFF',
  primaryShade: '#15389B',
  brand: '#0F1F45',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B4C0DC',
  brandMuted: '#3A4C7A',
  accent: '#FFC247',
  success: '#0A6E45',
  successTint: '#DDF5E8',
  warning: '#8A5200',
  warningTint: '#FFF1D1',
  warningOutline: '#D9961A',
  booked: '#5B34C0',
  bookedTint: '#EEE8FF',
  bookedOutline: '#9A7CEB',
  danger: '#B42323',
  dangerTint: '#FDE7E7',
  scrim: 'rgba(8, 14, 28, 0.6)',
  // QR codes and printed paper are dark on white in both themes.
  paper: '#FFFFFF',
  ink: '#0F1B2D',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1220',
  surface: '#151F33',
  text: '#EEF2F9',
  secondaryText: '#A0ADC4',
  divider: '#27344D',
  outline: '#7584A0',
  primary: '#8FB0FF',
  onPrimary: '#0B1220',
  primaryTint: '#1B2C55',
  primaryShade: '#657DB8',
  brand: '#14264F',
  success: '#6BDBA5',
  successTint: '#10352A',
  warning: '#FFCB6B',
  warningTint: '#3A2C0E',
  booked: '#C3AEFF',
  bookedTint: '#2B2152',
  danger: '#FF9C9C',
  dangerTint: '#421A1E',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;

/** Keeps content at a readable width on tablets and desktop terminals. */
export const CONTENT_WIDTH_STYLE: ViewStyle = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'booked' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'secondaryText', background: 'background' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  booked: { foreground: 'booked', background: 'bookedTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

/** One subscription to the system's color scheme provides this, so that all components switch together. */
export const IsDarkThemeContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkThemeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a component's styles once per theme, and returns the hook that picks the current ones. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_COLORS);
  const darkStyles = buildStyles(DARK_COLORS);
  return function useStyles(): Styles {
    return use(IsDarkThemeContext) ? darkStyles : lightStyles;
  };
}
