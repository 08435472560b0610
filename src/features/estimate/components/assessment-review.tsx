import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/header';
import { Notice } from '../../../components/notice';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useIsOnline } from '../../../core/query/use-is-online';
import { CORRECTION_MUTATION_KEY, useRequest } from '../data/request-queries';
import { ESTIMATE_STEPS } from '../domain/steps';
import { AssessmentCard } from './assessment-card';

interface AssessmentReviewProps {
  readonly requestId: string;
  /** Why the analysis call failed, if it did. */
  readonly analysisError: unknown;
  readonly onRetry: () => void;
}

/** The Analysis screen once the request is on the server. */
export function AssessmentReview({
  requestId,
  analysisError,
  onRetry,
}: AssessmentReviewProps): ReactElement {
  const { t } = useTranslation(['estimate', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isCorrecting = useIsMutating({ mutationKey: CORRECTION_MUTATION_KEY }) > 0;
  const requestQuery = useRequest(requestId);
  const isComplete = requestQuery.data?.items.every((item) => item.assessment) ?? false;

  function openPrices(): void {
    if (requestQuery.data?.location) {
      navigation.navigate('Results', { requestId });
    } else {
      navigation.navigate('Location', { requestId });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('analysis.title')} step={ESTIMATE_STEPS.analysis} />}
      footer={
        <Button
          label={t('analysis.seePrices')}
          disabled={!isComplete || !isOnline}
          loading={isCorrecting}
          onPress={openPrices}
        />
      }
    >
      <QueryState query={requestQuery} skeleton={<SkeletonCard hasAvatar lineCount={2} />}>
        {(request) => (
          <>
            {!isComplete && (
              <Notice
                tone="warning"
                title={t('analysis.incompleteTitle')}
                message={[
                  ...(analysisError ? [getErrorMessage(analysisError)] : []),
                  t('analysis.incompleteMessage'),
                ].join(' ')}
              >
                <Button
                  compact
                  variant="secondary"
                  label={t('common:actions.retry')}
                  disabled={!isOnline}
                  onPress={onRetry}
                />
              </Notice>
            )}
            {request.items.map((item, index) => (
              <AssessmentCard
                key={item.id}
                requestId={requestId}
                item={item}
                position={index + 1}
              />
            ))}
            {isComplete && (
              <AppText variant="secondary" align="center">
                {t('analysis.footnote')}
              </AppText>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
