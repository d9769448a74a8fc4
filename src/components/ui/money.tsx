import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatAmount, formatMoney } from '@/domain/money';
import { MAX_FONT_SCALE, PAGE_PADDING, typeScale } from '@/theme/tokens';

import { Text, type TextProps } from './text';

/** An upper bound on the mean width of an amount's characters, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface MoneyProps extends Omit<TextProps, 'children'> {
  fils: number;
  hasCurrency?: boolean;
  /** The room in points. The default is the inside of a full-width card. */
  maxWidth?: number;
}

/** An amount on one line. It shrinks to fit `maxWidth`, because it must never be truncated. */
export function Money({
  fils,
  hasCurrency = true,
  maxWidth,
  variant = 'body',
  weight = 'semibold',
  style,
  ...props
}: MoneyProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const text = hasCurrency ? formatMoney(fils) : formatAmount(fils);
  const widthPerFontPoint =
    text.length * CHARACTER_WIDTH_RATIO * Math.min(fontScale, MAX_FONT_SCALE);
  const fittingFontSize = (maxWidth ?? width - 4 * PAGE_PADDING) / widthPerFontPoint;
  const fontSize = Math.min(typeScale[variant].fontSize, fittingFontSize);
  return (
    <Text
      variant={variant}
      weight={weight}
      style={[{ fontSize, writingDirection: 'ltr' }, style]}
      {...props}
    >
      {text}
    </Text>
  );
}
