import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useForm,
  useFormContext,
  type FieldPath,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { shopFormSchema, type ShopFormOutput, type ShopFormValues } from '../domain/shop-form';

export type ShopForm = UseFormReturn<ShopFormValues, unknown, ShopFormOutput>;

export function useShopForm(
  options: Pick<UseFormProps<ShopFormValues>, 'defaultValues' | 'values' | 'resetOptions'>,
): ShopForm {
  const form = useForm<ShopFormValues, unknown, ShopFormOutput>({
    resolver: zodResolver(shopFormSchema),
    ...options,
  });

  // The library validates on change only after a submission, and a step is checked without one.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const fieldPath = name as FieldPath<ShopFormValues> | undefined;
          if (fieldPath && form.getFieldState(fieldPath).invalid) {
            void form.trigger(fieldPath);
          }
        },
      }),
    [form],
  );
  return form;
}

export function useShopFormContext(): ShopForm {
  return useFormContext<ShopFormValues, unknown, ShopFormOutput>();
}
