import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ErrorNotice, Notice } from '../../../components/notice';
import { unwrapResponse } from '../../../core/api/api-client';
import { ApiError } from '../../../core/api/api-error';
import { useLanguage } from '../../../core/i18n/use-language';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import type { CaseProps } from './case-props';

/** Downloads the PDF summary of a completed case, and opens the share sheet with it. */
export function ShareSummaryAction({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { api, platform } = useServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { request, reference, actions } = repairCase;
  const { mutate, error, isPending } = useMutation({
    mutationFn: async () => {
      const content = await unwrapResponse(
        api.GET('/cases/{requestId}/summary', {
          params: { path: { requestId: request.id }, query: { language } },
          parseAs: 'blob',
        }),
      );
      const fileName = `Galbe-${reference}.pdf`;
      await platform.fileSharing.shareFile({ fileName, mimeType: 'application/pdf', content });
    },
  });

  return (
    <>
      {error && !(error instanceof ApiError) ? (
        <Notice tone="danger" message={t('summary.failed')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        variant={actions.includes('review') ? 'secondary' : 'primary'}
        icon={Share2}
        label={t('summary.share')}
        disabled={!isOnline}
        loading={isPending}
        onPress={mutate}
      />
    </>
  );
}
