import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/context';

import { type Option, OptionSheet } from '../layout/option-sheet';
import { Chip } from '../ui/chip';
import { SegmentedControl } from '../ui/segmented-control';
import { SwitchRow, type SwitchRowProps } from '../ui/switch-row';
import { Field, type FieldProps } from './field';
import { useFieldContext, useFieldError } from './form-context';
import { PickerButton } from './picker-button';

interface ChoiceFieldProps extends FieldProps {
  label: string;
  options: readonly Option<unknown>[];
}

interface SelectFieldProps extends ChoiceFieldProps {
  /** Shown instead of the field's value, such as a default that follows another field. */
  value?: unknown;
}

/** For many options: opens a sheet. */
export function SelectField({ options, value, ...fieldProps }: SelectFieldProps): ReactNode {
  const field = useFieldContext<unknown>();
  const selectedValue = value ?? field.state.value;
  const error = useFieldError();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={selectedOption?.label}
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={selectedValue}
          onSelect={field.handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** For two or three short options. */
export function SegmentedField({ options, ...fieldProps }: ChoiceFieldProps): ReactNode {
  const field = useFieldContext<unknown>();
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        label={fieldProps.label}
        options={options}
        value={field.state.value}
        onChange={field.handleChange}
      />
    </Field>
  );
}

/** For a handful of options that should each be one tap away. */
export function ChipsField({ options, ...fieldProps }: ChoiceFieldProps): ReactNode {
  const field = useFieldContext<unknown>();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label, icon }) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            isSelected={value === field.state.value}
            onPress={() => field.handleChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function SwitchField(props: Pick<SwitchRowProps, 'label' | 'description'>): ReactNode {
  const field = useFieldContext<boolean>();
  return <SwitchRow {...props} value={field.state.value} onChange={field.handleChange} />;
}

interface DateFieldProps extends FieldProps {
  label: string;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({ minimumDate, maximumDate, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { language, formatDate } = useTranslation();
  const field = useFieldContext<string>();
  const error = useFieldError();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={formatDate(field.state.value)}
        icon="calendar-outline"
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          value={field.state.value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={language}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            field.handleChange(date);
          }}
        />
      )}
    </Field>
  );
}
