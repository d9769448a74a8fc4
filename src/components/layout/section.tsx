import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/text';

interface SectionProps {
  title: string;
  /** A link button at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" weight="semibold" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
