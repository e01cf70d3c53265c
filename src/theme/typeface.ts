import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import symbols from 'expo-symbols/androidWeights/regular';
import type { TextStyle } from 'react-native';

export const BUNDLED_FONTS: Record<string, number> = {
  Inter_300Light,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  [symbols.name]: symbols.font,
};

export const WEIGHTS = {
  light: { fontFamily: 'Inter_300Light' },
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
} satisfies Record<string, TextStyle>;
