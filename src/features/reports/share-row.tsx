import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Money } from '@/components/ui/money';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/theme/tokens';

interface ShareRowProps {
  label: string;
  /** Short text at the end of the bar. */
  caption: string;
  amountFils: number;
  totalFils: number;
  color: ColorName;
  onPress(): void;
}

/** A part of a total, with a bar for its share. It goes inside a padded card. */
export function ShareRow({
  label,
  caption,
  amountFils,
  totalFils,
  color,
  onPress,
}: ShareRowProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2">
      <View className="flex-1 gap-0.5">
        {/* A long amount takes its own line, because a phone would split the label mid-word. */}
        <View className="flex-row flex-wrap items-baseline justify-end gap-x-3">
          <Text variant="secondary" weight="medium" className="grow basis-[100px]">
            {label}
          </Text>
          <Money
            fils={amountFils}
            weight="regular"
            color={amountFils === 0 ? 'muted' : 'text'}
            maxWidth={width / 2}
          />
        </View>
        <View className="flex-row items-center gap-2">
          <View aria-hidden className="flex-1">
            <ProgressBar label={label} ratio={amountFils / totalFils} color={color} />
          </View>
          <Text variant="caption" color="muted" align="end" className="min-w-[72px]">
            {caption}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}
