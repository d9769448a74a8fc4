import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { getFontFamily } from '@/theme/fonts';
import { MAX_FONT_SCALE, typeScale } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  hasError?: boolean;
  /** For numbers, phone numbers and email addresses, which read left to right in Arabic too. */
  isLeftToRight?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The classes of a control's box, shared by text inputs and the fields that open a picker. */
export function getControlClassName(hasError: boolean, isFocused = false): string {
  const idleBorder = isFocused ? 'border-link' : 'border-border';
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-control border bg-card px-3',
    hasError ? 'border-danger' : idleBorder,
  );
}

export function Input({
  hasError = false,
  isLeftToRight = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const { isRtl } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getControlClassName(hasError, isFocused)}>
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx('min-w-0 flex-1 px-0 py-3', props.multiline && 'min-h-20')}
        style={{
          color: colors.text,
          fontFamily: getFontFamily('regular', props.value ?? '', isRtl),
          fontSize: typeScale.body.fontSize,
          // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
          textAlign: isRtl ? 'right' : 'left',
          writingDirection: isLeftToRight ? 'ltr' : undefined,
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
