import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/domain/initials';
import { type Tone, tones } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type TileProps = { tone?: Tone; size?: number } & ({ icon: IconName } | { text: string });

/** The rounded square at the start of a row, with an icon or a few characters. */
export function Tile({ tone = 'primary', size = 40, ...content }: TileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={foreground} />
      ) : (
        <Text
          allowFontScaling={false}
          weight="semibold"
          color={foreground}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
        >
          {content.text}
        </Text>
      )}
    </View>
  );
}

/** A party's initials, or the walk-in figure when `name` is null. */
export function Avatar({ name, size }: { name: string | null; size?: number }): ReactNode {
  return name ? (
    <Tile text={getInitials(name)} size={size} />
  ) : (
    <Tile icon="walk-outline" size={size} />
  );
}
