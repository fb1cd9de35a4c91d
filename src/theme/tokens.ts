export const spacing = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;
export const radii = { sm: 4, md: 8, lg: 12, xl: 16, full: 999 } as const;
export const fontSizes = {
  xs: 12,
  sm: 14,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
} as const;
export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;
export const avatarSizes = { sm: 40, md: 52, lg: 64, xl: 120 } as const;
export const sizes = {
  border: 1,
  focusBorder: 2,
  touchTarget: 44,
  control: 52,
  header: 56,
  /** The gap between a row's leading tile and its text. */
  rowGap: 12,
  dialogWidth: 400,
} as const;
export const opacities = {
  pressed: 0.6,
  disabled: 0.4,
  backdrop: 0.5,
} as const;
export const durations = { short: 150, medium: 250, long: 600 } as const;
export const FONT_FAMILY = 'Inter';

export type Tone =
  'primary' | 'slipping' | 'learning' | 'solid' | 'danger' | 'neutral';

/** `fill` is for shapes; `text` is for text on `tint` or on the background. */
export interface ToneColors {
  fill: string;
  tint: string;
  text: string;
}

/** Colours that do not follow the theme. */
export const fixedColors = {
  brand: '#2463EB',
  dangerButton: '#DC2828',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Backgrounds for white initials. */
  avatars: ['#0E7490', '#7C3AED', '#B45309', '#BE185D', '#15803D', '#4338CA'],
} as const;

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    mutedSurface: string;
    /** Stands out from `mutedSurface`, as a selected segment does. */
    raisedSurface: string;
    text: string;
    mutedText: string;
    border: string;
  };
  tones: Record<Tone, ToneColors>;
}

const lightPrimary = { fill: '#2463EB', tint: '#DFE9FC', text: '#1D4FD7' };
const darkPrimary = { fill: '#3C83F6', tint: '#1C2D4C', text: '#93C5FD' };

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    surface: '#F8FAFC',
    mutedSurface: '#F1F5F9',
    raisedSurface: '#FFFFFF',
    text: '#1D283A',
    mutedText: '#5C6B7F',
    border: '#E1E7EF',
  },
  tones: {
    primary: lightPrimary,
    learning: lightPrimary,
    slipping: { fill: '#F59E0B', tint: '#FDEED3', text: '#92400E' },
    solid: { fill: '#1B9D4A', tint: '#D8EEE0', text: '#166534' },
    danger: { fill: '#DC2828', tint: '#FBE2E2', text: '#B91C1C' },
    neutral: { fill: '#8795A8', tint: '#F1F5F9', text: '#5C6B7F' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#11141D',
    surface: '#171C26',
    mutedSurface: '#2A2F3C',
    raisedSurface: '#414859',
    text: '#E7EBEF',
    mutedText: '#95A1B2',
    border: '#2F3541',
  },
  tones: {
    primary: darkPrimary,
    learning: darkPrimary,
    slipping: { fill: '#F6A823', tint: '#3A2F1E', text: '#FCD34D' },
    solid: { fill: '#2EB860', tint: '#173329', text: '#86EFAC' },
    danger: { fill: '#D02F2F', tint: '#381A21', text: '#FCA5A5' },
    neutral: { fill: '#6B778A', tint: '#2A2F3C', text: '#95A1B2' },
  },
};
