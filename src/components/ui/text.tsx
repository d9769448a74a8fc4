import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { CURRENCY_CODE } from '@/domain/money';
import { useTranslation } from '@/i18n';
import { type FontWeight, getFontFamily } from '@/theme/fonts';
import { type ColorName, MAX_FONT_SCALE, type TextVariant, typeScale } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

// React Native swaps left and right in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

const CURRENCY_SPACE_PATTERN = new RegExp(`(${CURRENCY_CODE}) (?=\\d)`, 'g');

/** A no-break space keeps "AED" on the same line as its digits. */
function preventAmountWrapping(text: string): string {
  return text.replace(CURRENCY_SPACE_PATTERN, '$1\u00A0');
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  className,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { isRtl } = useTranslation();
  const { fontSize, weight: defaultWeight } = typeScale[variant];
  const fontFamily = getFontFamily(
    weight ?? defaultWeight,
    typeof children === 'string' ? children : '',
    isRtl,
  );
  const lineHeight =
    typeScale[variant][fontFamily.startsWith('arabic') ? 'arabicLineHeight' : 'lineHeight'];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(ALIGNMENT_CLASSES[align], className)}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color] }, style]}
      {...props}
    >
      {typeof children === 'string' ? preventAmountWrapping(children) : children}
    </NativeText>
  );
}
