import { StyleSheet } from 'react-native';

// Each is both a file name (Android) and a PostScript name (iOS).
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Regular',
} as const;

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const typography = StyleSheet.create({
  largeTitle: face(fonts.bold, 32, 38, -0.8),
  title: face(fonts.bold, 24, 30, -0.5),
  heading: face(fonts.bold, 20, 26, -0.4),
  headline: face(fonts.semiBold, 17, 22, -0.3),
  body: face(fonts.regular, 16, 22, -0.2),
  button: face(fonts.medium, 16, 22, -0.2),
  callout: face(fonts.regular, 15, 21, -0.15),
  label: face(fonts.medium, 14, 19, -0.1),
  footnote: face(fonts.regular, 13, 18, -0.05),
  caption: face(fonts.medium, 12, 16),
  code: face(fonts.mono, 12, 18, -0.2),
});

export type TextVariant = keyof typeof typography;
