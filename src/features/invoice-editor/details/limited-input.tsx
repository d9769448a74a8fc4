import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Input, type InputProps } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/i18n';

type LimitedInputProps = Omit<InputProps, 'aria-label'> & {
  label: string;
  value: string;
  limit: number;
};

/** A labelled input outside a form. Text past `limit` is kept, with an error, not cut off. */
export function LimitedInput({ label, limit, ...inputProps }: LimitedInputProps): ReactNode {
  const { t } = useTranslation();
  const isTooLong = inputProps.value.trim().length > limit;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="secondary" weight="medium">
        {label}
      </Text>
      <Input aria-label={label} hasError={isTooLong} {...inputProps} />
      {isTooLong && (
        <Text role="alert" variant="secondary" color="danger">
          {t('validation.tooLong', { limit })}
        </Text>
      )}
    </View>
  );
}
