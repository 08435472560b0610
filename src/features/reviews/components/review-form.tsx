import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { FieldError } from '../../../components/field-error';
import { FormTextField } from '../../../components/form-text-field';
import { Column } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { unwrapResponse } from '../../../core/api/api-client';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { invalidateCases } from '../../cases/data/case-queries';
import { invalidateReviews } from '../data/review-queries';
import { StarPicker } from './stars';

const MAX_TEXT_LENGTH = 1000;

const formSchema = z.object({
  stars: z.number().min(1, 'required'),
  text: z.string().trim().max(MAX_TEXT_LENGTH, 'too_long'),
});

interface ReviewFormProps {
  readonly bookingId: string;
  readonly repairerId: string;
}

export function ReviewForm({ bookingId, repairerId }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { stars: 0, text: '' },
  });
  const stars = useController({ control: form.control, name: 'stars' });
  const { submit, isPending, error } = useFormMutation({
    form,
    mutationFn: async (body) => {
      await unwrapResponse(
        api.POST('/bookings/{bookingId}/review', { params: { path: { bookingId } }, body }),
      );
      // The form stays busy until the case shows the review in its place.
      await Promise.all([invalidateCases(queryClient), invalidateReviews(queryClient, repairerId)]);
    },
  });

  return (
    <Card highlighted label={t('form.title')}>
      <AppText variant="heading" role="heading" align="center">
        {t('form.title')}
      </AppText>
      <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
      {stars.fieldState.error && (
        <Column align="center">
          <FieldError message={t('form.starsRequired')} />
        </Column>
      )}
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('form.text')}
        hint={t('form.hint')}
        errorMessages={{ too_long: t('form.tooLong', { limit: MAX_TEXT_LENGTH }) }}
      />
      <ErrorNotice error={error} />
      <Button label={t('form.submit')} disabled={!isOnline} loading={isPending} onPress={submit} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Card>
  );
}
