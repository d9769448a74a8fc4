import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '@/theme/tokens';

interface CardProps {
  children: ReactNode;
  className?: string;
}

const CARD_STYLE = { boxShadow: CARD_SHADOW };

/** A surface with no padding of its own. */
export function Card({ children, className }: CardProps): ReactNode {
  return (
    <View className={clsx('rounded-card bg-card', className)} style={CARD_STYLE}>
      {children}
    </View>
  );
}

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={clsx('h-px bg-border', className)} />;
}

/** A card of rows with a rule between each two. */
export function RowCard({ children, className }: CardProps): ReactNode {
  return (
    <Card className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </View>
        ))}
    </Card>
  );
}
