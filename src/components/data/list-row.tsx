import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { Money } from '../ui/money';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** Below this width, in points at normal text size, a row with an amount has no room for a tile. */
const TILE_MIN_SCREEN_WIDTH = 340;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A `Tile`, `Avatar` or `Icon`. */
  leading?: ReactNode;
  amountFils?: number;
  amountColor?: ColorName;
  /** A `Badge`, shown below the amount. */
  badge?: ReactNode;
  /** Muted text at the row's end, such as a setting's current value. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  titleColor?: ColorName;
  onPress?(): void;
}

/** The row of every list and menu. The title and subtitle give way; the amount never does. */
export function ListRow({
  title,
  subtitle,
  leading,
  amountFils,
  amountColor,
  badge,
  value,
  trailing,
  hasChevron = false,
  titleColor,
  onPress,
}: ListRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasAmount = amountFils !== undefined;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} className="min-h-[52px] flex-row items-center gap-3 px-4 py-3">
      {(!hasAmount || width / fontScale >= TILE_MIN_SCREEN_WIDTH) && leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text
            weight="medium"
            color={titleColor}
            numberOfLines={2}
            className={value === undefined ? 'flex-1' : 'shrink'}
          >
            {title}
          </Text>
          {hasAmount && <Money fils={amountFils} color={amountColor} maxWidth={width / 2} />}
          {value !== undefined && (
            <Text
              variant="secondary"
              color="muted"
              align="end"
              numberOfLines={2}
              className="min-w-16 flex-1"
            >
              {value}
            </Text>
          )}
        </View>
        {(Boolean(subtitle) || Boolean(badge)) && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="secondary" color="muted" numberOfLines={2} className="shrink">
              {subtitle}
            </Text>
            {badge}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Container>
  );
}
