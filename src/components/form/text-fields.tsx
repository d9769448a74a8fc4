import type { ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { CURRENCY_CODE } from '@/domain/money';
import { isUnusualTrn } from '@/domain/trn';
import { useTranslation } from '@/i18n';

import { Input, type InputProps } from '../ui/input';
import { Text } from '../ui/text';
import { Field, type FieldProps } from './field';
import { useFieldContext, useFieldError } from './form-context';

type TextFieldProps = FieldProps &
  Omit<InputProps, 'aria-label' | 'onChangeText'> & { label: string };

/** The return key moves to the next field, unless `onSubmitEditing` makes this the last one. */
export function TextField({
  label,
  hint,
  isOptional,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const field = useFieldContext<string>();
  const error = useFieldError();
  const returnKeyProps: Partial<InputProps> = {
    returnKeyType: inputProps.onSubmitEditing ? 'done' : 'next',
    // An iOS number pad has no return key: React Native adds a button, in English by default.
    inputAccessoryViewButtonLabel: t(inputProps.onSubmitEditing ? 'common.done' : 'common.next'),
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
  return (
    <Field label={label} hint={hint} isOptional={isOptional} className={className}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={field.state.value}
        onChangeText={field.handleChange}
        onBlur={field.handleBlur}
        hasError={error !== undefined}
        {...(!inputProps.multiline && returnKeyProps)}
        {...inputProps}
      />
    </Field>
  );
}

export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField isLeftToRight selectTextOnFocus inputMode="decimal" {...props} />;
}

export function AmountField(props: TextFieldProps): ReactNode {
  const currency = <Text color="muted">{CURRENCY_CODE}</Text>;
  return <NumberField placeholder="0.00" leading={currency} {...props} />;
}

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLeftToRight
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLeftToRight
      label={t('fields.phone')}
      inputMode="tel"
      autoComplete="tel"
      placeholder="050 123 4567"
      {...props}
    />
  );
}

export function TrnField(props: Partial<TextFieldProps>): ReactNode {
  const { t } = useTranslation();
  const isUnusual = isUnusualTrn(useFieldContext<string>().state.value);
  return (
    <TextField
      isLeftToRight
      label={t('fields.trn')}
      inputMode="numeric"
      placeholder={t('fields.trnPlaceholder')}
      {...props}
      hint={isUnusual ? t('fields.trnHint') : props.hint}
    />
  );
}
