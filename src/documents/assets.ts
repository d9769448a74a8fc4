/** Base64 TTF data of IBM Plex Sans and IBM Plex Sans Arabic, weights 400 and 600. */
export interface DocumentFonts {
  latinRegular: string;
  latinSemibold: string;
  arabicRegular: string;
  arabicSemibold: string;
}

export interface DocumentAssets {
  /** Null uses the system fonts, for a thumbnail whose text is too small to read. */
  fonts: DocumentFonts | null;
  /** A `data:image/...` URI, or null to print the seller's initials. */
  logoDataUri: string | null;
}
