export const LIGHT_COLORS = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEDE6',
  /** A selected segment on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#17211B',
  textSecondary: '#5B665E',
  border: '#E2E1D8',
  /** The unfilled part of a switch or slider, and a sheet's handle. */
  track: '#D3D3C8',
  thumb: '#FFFFFF',
  primary: '#1F6B45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0E6',
  danger: '#C2372E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBE9E7',
  warningContainer: '#FFF3D6',
  onWarningContainer: '#6B4A00',
  /** Dark in both themes: the measurement chip and labels over the map. */
  overlay: '#17211B',
  onOverlay: '#FFFFFF',
  onOverlaySecondary: '#B9C4BC',
  overlayAccent: '#6FD39B',
  /** The accent on a toast, whose background is `text`. */
  inversePrimary: '#6FD39B',
  scrim: '#0F151280',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1512',
  surface: '#19211C',
  surfaceMuted: '#232D27',
  surfaceRaised: '#3A473F',
  text: '#EDF2EE',
  textSecondary: '#9DAAA1',
  border: '#2B362F',
  track: '#46534B',
  thumb: '#FFFFFF',
  primary: '#6FD39B',
  onPrimary: '#08210F',
  primaryContainer: '#1E3A2A',
  danger: '#FF8A80',
  onDanger: '#33090A',
  dangerContainer: '#40211F',
  warningContainer: '#3D3010',
  onWarningContainer: '#FFD98A',
  overlay: '#0F1512',
  onOverlay: '#EDF2EE',
  onOverlaySecondary: '#B9C4BC',
  overlayAccent: '#6FD39B',
  inversePrimary: '#1F6B45',
  scrim: '#000000A6',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { small: 10, input: 14, card: 18, sheet: 26, pill: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, readableWidth: 640 } as const;

/** One family per weight: Android falls back to the system font when `fontWeight` is also set. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Spread one into a style. */
export const SHADOWS = {
  raised: { boxShadow: '0 1px 3px rgba(15, 21, 18, 0.18)' },
  /** The faint light ring separates a dark control from a dark map. */
  floating: { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.1), 0 2px 10px rgba(15, 21, 18, 0.2)' },
  sheet: { boxShadow: '0 -2px 20px rgba(15, 21, 18, 0.18)' },
} as const;

export const MOTION_DURATION_MS = 200;
