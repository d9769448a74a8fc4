import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { Text } from './text';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.expense, false: colors.muted }}
        thumbColor={colors['on-header']}
      />
    </View>
  );
}
