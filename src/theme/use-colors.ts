import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

/** For props that take a colour value. Backgrounds and borders use the Tailwind classes. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
