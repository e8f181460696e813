import type { TextStyle } from 'react-native';

/** Dark only: the app is used outdoors at night. Red is for emergencies and errors alone. */
export const colors = {
  accent: '#4A66DB',
  accentDark: '#3549B8',
  accentLight: '#6A84F0',
  accentText: '#9DB0FF',
  background: '#0E1226',
  black: '#000000',
  border: '#2C3A63',
  danger: '#D92D4B',
  dangerDark: '#A81B37',
  dangerDeep: '#7A1228',
  dangerText: '#FF8A9C',
  success: '#52DE9E',
  surface: '#16213E',
  surfaceRaised: '#1F2C52',
  text: '#F4F6FF',
  textSecondary: '#A9B6D3',
  warning: '#F6C75A',
  white: '#FFFFFF',
} as const;

export type ColorName = keyof typeof colors;

/** The colors that carry a state. Each has a contrast of at least 6:1 on every surface. */
export type Tone = Extract<
  ColorName,
  'accentText' | 'dangerText' | 'success' | 'textSecondary' | 'warning'
>;

/** The default opacity is the tint behind pills and icon tiles. */
export function tintColor(name: ColorName, opacity = 0.15): string {
  return (
    colors[name] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const spacing = {
  gutter: 20,
  large: 16,
  medium: 12,
  section: 24,
  small: 8,
  tiny: 4,
} as const;

export const radii = { card: 16, input: 12, round: 999, sheet: 24 } as const;

export const sizes = { primaryButton: 56, touchTarget: 48 } as const;

export const fontFamilies = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semibold: 'Montserrat-SemiBold',
} as const;

export const textVariants = {
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 37 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    letterSpacing: 0.6,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
