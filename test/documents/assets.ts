import { readFileSync } from 'node:fs';

import type { DocumentAssets } from '@/documents';

function readFont(modulePath: string): string {
  return readFileSync(require.resolve(`@expo-google-fonts/${modulePath}.ttf`), 'base64');
}

export const fonts = {
  latinRegular: readFont('ibm-plex-sans/400Regular/IBMPlexSans_400Regular'),
  latinSemibold: readFont('ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold'),
  arabicRegular: readFont('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular'),
  arabicSemibold: readFont('ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold'),
};

export function createAssets(logoDataUri: string | null = null): DocumentAssets {
  return { fonts, logoDataUri };
}
