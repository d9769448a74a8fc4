import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** The marker that ties a legend entry to its bars. */
export function ColorDot({ color }: { color: ColorName }): ReactNode {
  return <View className="size-2 rounded-full" style={{ backgroundColor: useColors()[color] }} />;
}
