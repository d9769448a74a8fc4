import { createFormHook, revalidateLogic } from '@tanstack/react-form';
import type * as z from 'zod';

import { ChipsField, DateField, SegmentedField, SelectField, SwitchField } from './choice-fields';
import { Field } from './field';
import { fieldContext, formContext } from './form-context';
import {
  AmountField,
  EmailField,
  NumberField,
  PhoneField,
  TextField,
  TrnField,
} from './text-fields';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    AmountField,
    ChipsField,
    DateField,
    EmailField,
    Field,
    NumberField,
    PhoneField,
    SegmentedField,
    SelectField,
    SwitchField,
    TextField,
    TrnField,
  },
  formComponents: {},
});

interface SchemaFormOptions<Values, Output> {
  defaultValues: Values;
  schema: z.ZodType<Output, NoInfer<Values>>;
  /** Receives the schema's output, not the typed text. */
  onSubmit(output: Output): unknown;
}

/** A form that validates on submit, and after that on every change. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- TanStack's form type has 14 parameters, so SchemaForm derives it from this function.
export function useSchemaForm<Values, Output>({
  defaultValues,
  schema,
  onSubmit,
}: SchemaFormOptions<Values, Output>) {
  return useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    // Otherwise a second submit skips validation, and errors that no longer apply remain.
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
  });
}

/** The type of a form that is passed to a child component. */
export type SchemaForm<Values, Output> = ReturnType<typeof useSchemaForm<Values, Output>>;
