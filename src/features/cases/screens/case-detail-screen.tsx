import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { DarkSkeletonCard } from '../../../components/dark-skeleton-card';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { CaseContent } from '../components/case-content';
import { CaseFooter } from '../components/case-footer';
import { ConfirmationCard } from '../components/confirmation-card';
import { useCase } from '../data/case-queries';
import { getPrimaryAction } from '../domain/case-actions';

const SKELETON = (
  <>
    <DarkSkeletonCard />
    <SkeletonCard lineCount={4} />
    <SkeletonCard lineCount={2} />
  </>
);

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>): ReactElement {
  const { requestId, confirmation } = route.params;
  const { t } = useTranslation('cases');
  const caseQuery = useCase(requestId);
  const repairCase = caseQuery.data;
  const status = repairCase?.request.status;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The status is at the top, and the buttons that change it are at the bottom.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [status, confirmation]);

  function renderFooter(): ReactElement | undefined {
    if (status === 'cancelled' || status === 'expired') {
      return <NewEstimateButton />;
    }
    const action = repairCase && getPrimaryAction(repairCase);
    return action && <CaseFooter repairCase={repairCase} action={action} />;
  }

  const title = repairCase ? t('title', { reference: repairCase.reference }) : t('pendingTitle');
  return (
    <Screen
      // A pressed reminder can replace the case of an open screen.
      key={requestId}
      scrollRef={scrollRef}
      query={caseQuery}
      header={<StackHeader title={title} />}
      footer={renderFooter()}
    >
      <QueryState query={caseQuery} skeleton={SKELETON}>
        {(loadedCase) => (
          <>
            <ConfirmationCard confirmation={confirmation} status={loadedCase.request.status} />
            <CaseContent repairCase={loadedCase} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
