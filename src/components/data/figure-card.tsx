import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Card } from '../ui/card';
import { Money } from '../ui/money';
import { Text } from '../ui/text';

interface FigureCardProps {
  label: string;
  amountFils: number;
  color?: ColorName;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The main amount of a document's screen, with its label and status. */
export function FigureCard({
  label,
  amountFils,
  color,
  badge,
  children,
}: FigureCardProps): ReactNode {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink items-start">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Money variant="title" fils={amountFils} color={color} />
        </View>
        {badge}
      </View>
      {children}
    </Card>
  );
}
