import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

export type FontWeight = 'regular' | 'medium' | 'semibold';

/** Asset modules by font family. React Native needs one family for each weight. */
export const fontAssets = {
  'latin-regular': IBMPlexSans_400Regular,
  'latin-medium': IBMPlexSans_500Medium,
  'latin-semibold': IBMPlexSans_600SemiBold,
  'arabic-regular': IBMPlexSansArabic_400Regular,
  'arabic-medium': IBMPlexSansArabic_500Medium,
  'arabic-semibold': IBMPlexSansArabic_600SemiBold,
};

const ARABIC_LETTER_PATTERN = /[\u0600-\u06FF]/;

/** The Arabic family also has the Latin letters, so it serves any text that mixes the two. */
export function getFontFamily(
  weight: FontWeight,
  text: string,
  isRtl: boolean,
): keyof typeof fontAssets {
  return isRtl || ARABIC_LETTER_PATTERN.test(text) ? `arabic-${weight}` : `latin-${weight}`;
}
