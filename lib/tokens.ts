/** Design tokens. No other file contains a colour literal. */
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

const sharedColors = {
  brand: '#FFD700',
  brandSoft: '#FFE566',
  onBrand: '#1A1A1A',
  accent: '#FF6D00',
  progress: '#FFB800',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#B8B8B8',
  onInverseDanger: '#FF8A80',
  paper: '#FFFFFF',
  camera: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.18)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  brandTint: '#FFF6CC',
  brandText: '#7A5F00',
  page: '#F5F5F5',
  card: '#FFFFFF',
  fill: '#F2F2F2',
  divider: '#EBEBEB',
  border: '#CFCFCF',
  inverse: '#1A1A1A',
  text: '#1A1A1A',
  secondary: '#666666',
  success: '#226B27',
  successTint: '#E8F5E9',
  warning: '#B04500',
  warningTint: '#FFF0E0',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  info: '#1558B0',
  infoTint: '#E6F0FD',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  brandTint: '#3A3200',
  brandText: '#FFD700',
  page: '#121212',
  card: '#1E1E1E',
  fill: '#2A2A2A',
  divider: '#2E2E2E',
  border: '#4D4D4D',
  inverse: '#333333',
  text: '#F2F2F2',
  secondary: '#A6A6A6',
  success: '#81C784',
  successTint: '#17301A',
  warning: '#FFB066',
  warningTint: '#3A2410',
  danger: '#FF8A80',
  dangerTint: '#3B1717',
  info: '#8AB8F8',
  infoTint: '#14263F',
};

/** A foreground and its tinted background. */
export const tones = {
  neutral: { color: 'secondary', tint: 'fill' },
  brand: { color: 'brandText', tint: 'brandTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  info: { color: 'info', tint: 'infoTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

/** The swatches offered for a garment colour. */
export const garmentSwatches = [
  ...['#FFFFFF', '#DCCBAE', '#A8956B', '#7A5238', '#9A9DA3', '#4A4D52', '#1A1A1A', '#22335B'],
  ...['#2F6FC1', '#8FB8DE', '#1F8A8A', '#3F7D4E', '#5E7D5E', '#6B7034', '#F2C94C', '#EE8434'],
  ...['#B5533C', '#C62828', '#7B1E35', '#EBA8B8', '#B9A3D6', '#6A3FA0'],
];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { input: 8, card: 12, pill: 20 } as const;
export const MIN_TOUCH_SIZE = 44;

// fontWeight selects the weight of the Chinese fallback face. It stays below 700, because from 700 Android looks
// for a bold file of the same family and falls back to the system font.
export const fontWeights = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  semibold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Inter_700Bold', fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export const typography = {
  amount: { ...fontWeights.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  screenTitle: { ...fontWeights.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3 },
  header: { ...fontWeights.semibold, fontSize: 17, lineHeight: 24 },
  title: { ...fontWeights.semibold, fontSize: 15, lineHeight: 22 },
  body: { ...fontWeights.regular, fontSize: 14, lineHeight: 20 },
  secondary: { ...fontWeights.regular, fontSize: 13, lineHeight: 19 },
  caption: { ...fontWeights.regular, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

function buildPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontWeights.medium.fontFamily } }),
    colors: {
      ...baseTheme.colors,
      // Paper draws text buttons and focus marks in `primary`, and gold is unreadable as text on white.
      primary: colors.brandText,
      onPrimary: colors.card,
      primaryContainer: colors.brandTint,
      onPrimaryContainer: colors.brandText,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.brand,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level1: colors.card, level2: colors.card, level3: colors.card },
    },
  };
}

export const lightPaperTheme = buildPaperTheme(MD3LightTheme, lightColors);
export const darkPaperTheme = buildPaperTheme(MD3DarkTheme, darkColors);
