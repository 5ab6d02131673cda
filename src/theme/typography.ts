import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { TextStyle } from 'react-native';

export const fontSources = { Inter_400Regular, Inter_600SemiBold, Poppins_600SemiBold };

function defineStyle(
  fontFamily: keyof typeof fontSources,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

// Poppins lacks Vietnamese and several currency signs, so names and amounts use Inter.
export const typography = {
  display: defineStyle('Poppins_600SemiBold', 36, 44),
  title: defineStyle('Poppins_600SemiBold', 26, 34),
  heading: defineStyle('Poppins_600SemiBold', 17, 24),
  amountInput: { ...defineStyle('Inter_600SemiBold', 52, 62), letterSpacing: -1 },
  amountLarge: { ...defineStyle('Inter_600SemiBold', 38, 46), letterSpacing: -0.8 },
  amount: { ...defineStyle('Inter_600SemiBold', 26, 34), letterSpacing: -0.4 },
  name: defineStyle('Inter_600SemiBold', 17, 24),
  body: defineStyle('Inter_400Regular', 15, 21),
  bodyStrong: defineStyle('Inter_600SemiBold', 15, 21),
  caption: defineStyle('Inter_400Regular', 13, 18),
  captionStrong: defineStyle('Inter_600SemiBold', 13, 18),
  label: defineStyle('Inter_400Regular', 11, 16),
  chip: defineStyle('Inter_600SemiBold', 11, 16),
};

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** A lineHeight would misplace the text of a TextInput on iOS. */
export const inputTextStyle: TextStyle = { fontFamily: 'Inter_400Regular', fontSize: 16 };
