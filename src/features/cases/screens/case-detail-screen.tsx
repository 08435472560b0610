import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { NewEstimateButton } from '../../estimate/components/new-estimate-button';
import { CaseContent } from '../components/case-content';
import { CaseFooter } from '../components/case-footer';
import { useCase } from '../data/case-queries';
import { getPrimaryAction } from '../domain/case-actions';

const SKELETON = (
  <>
    <SkeletonCard lineCount={1} />
    <SkeletonCard lineCount={4} />
    <SkeletonCard hasAvatar lineCount={1} />
  </>
);

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation('cases');
  const caseQuery = useCase(requestId);
  const repairCase = caseQuery.data;
  const status = repairCase?.request.status;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The status is at the top, and the buttons that change it are at the bottom.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [status]);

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
        {(loadedCase) => <CaseContent repairCase={loadedCase} />}
      </QueryState>
    </Screen>
  );
}
