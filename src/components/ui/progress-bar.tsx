import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ ratio, label, color = 'income' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-tint"
    >
      <View
        className="rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
