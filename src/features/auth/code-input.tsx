import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { normalizeDigits } from '@/domain/characters';
import { useTranslation } from '@/i18n';
import { getFontFamily } from '@/theme/fonts';
import { radii, typeScale } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  ref: Ref<OtpInputRef>;
  hasError: boolean;
  onChangeText(text: string): void;
}

/** Keeps only the digits of typed or pasted text, as ASCII. */
export function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function CodeInput({ ref, hasError, onChangeText }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={{ direction: 'ltr' }}>
      <OtpInput
        ref={ref}
        numberOfDigits={CODE_LENGTH}
        focusColor={colors.link}
        // The library's own handler drops Arabic-Indic digits and pasted text with spaces.
        textInputProps={{ 'aria-label': t('auth.codeLabel'), maxLength: undefined, onChangeText }}
        textProps={{ allowFontScaling: false }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 56,
            borderRadius: radii.control,
            backgroundColor: colors.card,
            borderColor: hasError ? colors.danger : colors.border,
          },
          pinCodeTextStyle: {
            color: colors.text,
            fontFamily: getFontFamily('semibold', '', false),
            fontSize: typeScale.title.fontSize,
          },
        }}
      />
    </View>
  );
}
