import { Platform, type TextStyle, useColorScheme } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#E9E9EE',
  separator: '#C9C9CF',
  text: '#111114',
  secondaryText: '#56565E',
  accent: '#0B6E5F',
  onAccent: '#FFFFFF',
  accentFill: '#D9F0EA',
  danger: '#B3261E',
  dangerFill: '#FCE9E7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2E',
  separator: '#424246',
  text: '#F5F5F7',
  secondaryText: '#AEAEB6',
  accent: '#4FD1B5',
  onAccent: '#00221C',
  accentFill: '#143B33',
  danger: '#FF9A90',
  dangerFill: '#431A17',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** The gray ring outlines a control on a dark background, where the shadow is invisible. */
export const FLOATING_SHADOW = '0 0 0 1px rgba(128, 128, 128, 0.3), 0 1px 6px rgba(0, 0, 0, 0.2)';

const SERIF_FONT = Platform.select({ ios: 'Georgia', default: 'serif' });

export const TEXT_STYLES = {
  largeTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  narrationTitle: { fontFamily: SERIF_FONT, fontSize: 30, lineHeight: 37, fontWeight: '700' },
  narration: { fontFamily: SERIF_FONT, fontSize: 19, lineHeight: 30 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
