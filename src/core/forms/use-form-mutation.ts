import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/api-error';
import type { Schemas } from '../api/types';

interface FormMutationOptions<Values extends FieldValues, Output, Result> {
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly mutationFn: (output: Output) => Promise<Result>;
  readonly onSuccess?: (result: Result) => void;
  /** The form's name for each API field that it names differently. */
  readonly fieldNames?: Record<string, FieldPath<Values>>;
}

export interface FormMutation {
  /** Validates the form, then sends it. */
  readonly submit: () => void;
  readonly isPending: boolean;
  /** A failure that no field shows, for an `ErrorNotice`. */
  readonly error: Error | null;
}

/** Sends a form, and shows the server's field errors beside their fields. The values are kept. */
export function useFormMutation<Values extends FieldValues, Output, Result>({
  form,
  mutationFn,
  onSuccess,
  fieldNames,
}: FormMutationOptions<Values, Output, Result>): FormMutation {
  function listFormErrors(
    error: Error | null,
  ): { name: FieldPath<Values>; code: Schemas['FieldErrorCode'] }[] {
    return (error instanceof ApiError ? error.fields : [])
      .map(({ field, code }) => ({
        name: fieldNames?.[field] ?? (field as FieldPath<Values>),
        code,
      }))
      .filter(({ name }) => form.getValues(name) !== undefined);
  }

  // `isPending` changes only at a later render, and the keyboard's return key stays active anyway.
  const isSending = useRef(false);
  const mutation = useMutation({
    mutationFn,
    // The variables can hold a password, so they are not kept after the screen closes.
    gcTime: 0,
    onError: (error) => {
      listFormErrors(error).forEach(({ name, code }, index) => {
        form.setError(name, { message: code }, { shouldFocus: index === 0 });
      });
    },
    onSettled: () => {
      isSending.current = false;
    },
  });

  function send(output: Output): void {
    if (!isSending.current) {
      isSending.current = true;
      mutation.mutate(output, { onSuccess });
    }
  }

  return {
    submit: () => void form.handleSubmit(send)(),
    isPending: mutation.isPending,
    error: listFormErrors(mutation.error).length > 0 ? null : mutation.error,
  };
}
