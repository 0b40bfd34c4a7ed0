import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { SchibstedGrotesk_400Regular } from '@expo-google-fonts/schibsted-grotesk/400Regular';
import { SchibstedGrotesk_500Medium } from '@expo-google-fonts/schibsted-grotesk/500Medium';
import { SchibstedGrotesk_600SemiBold } from '@expo-google-fonts/schibsted-grotesk/600SemiBold';
import { StyleSheet } from 'react-native';

/** One family per weight, because Android does not match a custom font by `fontWeight`. */
export const fontFamily = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'SchibstedGrotesk_400Regular',
  medium: 'SchibstedGrotesk_500Medium',
  semibold: 'SchibstedGrotesk_600SemiBold',
};

export const FONT_FILES = {
  BricolageGrotesque_700Bold,
  SchibstedGrotesk_400Regular,
  SchibstedGrotesk_500Medium,
  SchibstedGrotesk_600SemiBold,
};

export const textStyles = StyleSheet.create({
  numberLarge: {
    fontFamily: fontFamily.display,
    fontSize: 52,
    lineHeight: 58,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  headlineLarge: {
    fontFamily: fontFamily.display,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  headline: {
    fontFamily: fontFamily.display,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  headlineSmall: {
    fontFamily: fontFamily.display,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  title: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  labelSmall: { fontFamily: fontFamily.medium, fontSize: 11, lineHeight: 14 },
  eyebrow: {
    fontFamily: fontFamily.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;
