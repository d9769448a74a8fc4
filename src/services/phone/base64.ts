/**
 * Decodes base64 UTF-8 with the engine's built-in functions. Expo's TextDecoder loops over the
 * bytes in JavaScript, which is several times slower for the megabytes read at launch.
 */
export function decodeBase64Text(base64: string): string {
  // `escape` percent-encodes each byte, and `decodeURIComponent` reads the bytes as UTF-8.
  return decodeURIComponent(escape(atob(base64)));
}
