import { createFormHookContexts } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** The message of the current field's first error. */
export function useFieldError(): string | undefined {
  const [firstIssue]: { message: string }[] = useFieldContext().state.meta.errors;
  return firstIssue?.message;
}
