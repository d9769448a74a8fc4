import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Card } from '../ui/card';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface FigureCardProps {
  label: string;
  amountFils: number;
  color?: ColorName;
  badge?: ReactNode;
  /** Opens the list behind the amount. */
  onPress?(): void;
  children?: ReactNode;
}

/** The main amount of a document's screen, with its label and status. */
export function FigureCard({
  label,
  amountFils,
  color,
  badge,
  onPress,
  children,
}: FigureCardProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Container onPress={onPress} className="shrink items-start">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Money variant="title" fils={amountFils} color={color} />
        </Container>
        {badge}
      </View>
      {children}
    </Card>
  );
}
