import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

const DIRECTIONAL_ICON_PATTERN = /back|forward|undo|log-out/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the label. Arrows mirror in Arabic. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  const { isRtl } = useTranslation();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
