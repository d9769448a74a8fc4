import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { type Tone, tones } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from '../ui/icon';

const RECEIPT_PATH =
  'M54 22h60a10 10 0 0 1 10 10v92l-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7V32a10 10 0 0 1 10-10Z';

/** A paper receipt with `icon` on a seal: the picture of every empty and error state. */
export function Illustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactNode {
  const colors = useColors();
  const accentColor = colors[tones[tone].foreground];
  return (
    <View aria-hidden style={{ width: 168, height: 148 }}>
      <Svg width={168} height={148}>
        <Circle cx={84} cy={76} r={68} fill={colors[tones[tone].background]} />
        <Circle cx={12} cy={38} r={4} fill={accentColor} opacity={0.25} />
        <Circle cx={158} cy={44} r={6} fill={accentColor} opacity={0.15} />
        <Path
          d={RECEIPT_PATH}
          fill={colors.card}
          stroke={colors.border}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Rect x={56} y={37} width={28} height={7} rx={3.5} fill={accentColor} />
        <Rect x={56} y={56} width={56} height={5} rx={2.5} fill={colors.border} />
        <Rect x={56} y={69} width={44} height={5} rx={2.5} fill={colors.border} />
        <Rect x={56} y={82} width={50} height={5} rx={2.5} fill={colors.border} />
      </Svg>
      <View
        className="absolute bottom-2 end-4 size-14 items-center justify-center rounded-full border-4 border-background"
        style={{ backgroundColor: accentColor }}
      >
        <Icon name={icon} size={24} color="on-primary" />
      </View>
    </View>
  );
}
