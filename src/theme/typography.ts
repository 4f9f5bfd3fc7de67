import Ionicons from '@expo/vector-icons/Ionicons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...Ionicons.font,
};

// Android does not select a custom font by `fontWeight`, so each weight is its own family.
const REGULAR = 'Figtree_400Regular';
const SEMIBOLD = 'Figtree_600SemiBold';
const BOLD = 'Figtree_700Bold';

export const TAB_LABEL_MAX_FONT_SCALE = 1.2;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: BOLD, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  bodyBold: { fontFamily: BOLD, fontSize: 17, lineHeight: 22 },
  secondary: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text at the largest iOS setting, which is 357%. */
const MAX_FONT_SIZE = 61;

/** Above 200%, headings stop growing at `MAX_FONT_SIZE`, so that their words still fit a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(2, MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}
