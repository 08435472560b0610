import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { StackHeader } from '../../../components/header';
import { ErrorNotice, Notice } from '../../../components/notice';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useIsOnline } from '../../../core/query/use-is-online';
import { CORRECTION_MUTATION_KEY, useRequest, useSetDetails } from '../data/request-queries';
import { areDetailsEqual, normaliseDetails } from '../domain/details';
import { ESTIMATE_STEPS } from '../domain/steps';
import { useDraftStore } from '../store/draft-context';
import { AssessmentCard } from './assessment-card';
import { DetailsCard } from './details-card';

interface AssessmentReviewProps {
  readonly requestId: string;
  /** Why the analysis call failed, if it did. */
  readonly analysisError: unknown;
  /** Analyses the draft again. */
  readonly onAnalyse: () => void;
}

/** The Analysis screen once the request is on the server. */
export function AssessmentReview({
  requestId,
  analysisError,
  onAnalyse,
}: AssessmentReviewProps): ReactElement {
  const { t } = useTranslation(['estimate', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isCorrecting = useIsMutating({ mutationKey: CORRECTION_MUTATION_KEY }) > 0;
  const requestQuery = useRequest(requestId);
  const draftStore = useDraftStore();
  const setDetails = useSetDetails(requestId);
  const isLeaseReturn = requestQuery.data?.reason === 'lease_return';
  const isComplete = requestQuery.data?.items.every((item) => item.assessment) ?? false;

  function openPrices(): void {
    if (requestQuery.data?.location) {
      navigation.navigate('Results', { requestId });
    } else {
      navigation.navigate('Location', { requestId });
    }
  }

  function saveDetailsAndOpenPrices(): void {
    const details = normaliseDetails(draftStore.getDraft()?.details);
    if (areDetailsEqual(details, requestQuery.data?.details)) {
      setDetails.reset();
      openPrices();
    } else {
      setDetails.mutate(details, { onSuccess: openPrices });
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('analysis.title')} step={ESTIMATE_STEPS.analysis} />}
      footer={
        <>
          <ErrorNotice error={setDetails.error} />
          <Button
            label={t('analysis.seePrices')}
            disabled={!isComplete || !isOnline}
            loading={isCorrecting || setDetails.isPending}
            onPress={saveDetailsAndOpenPrices}
          />
        </>
      }
    >
      <QueryState query={requestQuery} skeleton={<SkeletonCard hasPhoto lineCount={2} />}>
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
                  onPress={onAnalyse}
                />
              </Notice>
            )}
            {/* A lease has a return date, so the card comes before the results. */}
            {isLeaseReturn && <DetailsCard isLeaseReturn />}
            {request.items.map((item, index) => (
              <AssessmentCard
                key={item.id}
                requestId={requestId}
                item={item}
                position={index + 1}
                onPhotoReplaced={onAnalyse}
              />
            ))}
            {!isLeaseReturn && <DetailsCard isLeaseReturn={false} />}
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
