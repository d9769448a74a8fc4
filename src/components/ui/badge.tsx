import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-control px-2 py-0.5"
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
