import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ErrorState } from '../../../components/error-state';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { AnalysisProgress } from '../components/analysis-progress';
import { AssessmentReview } from '../components/assessment-review';
import { useAnalysis } from '../data/use-analysis';
import { ESTIMATE_STEPS } from '../domain/steps';

export function AnalysisScreen({ navigation }: ScreenProps<'Analysis'>): ReactElement {
  const { t } = useTranslation('estimate');
  const { mutate: analyse, data: outcome, error } = useAnalysis();

  useEffect(() => analyse(), [analyse]);

  useEffect(() => {
    if (outcome?.status === 'needs_photos') {
      navigation.goBack();
    }
  }, [navigation, outcome]);

  if (outcome && outcome.status !== 'needs_photos') {
    return (
      <AssessmentReview
        requestId={outcome.request.id}
        analysisError={outcome.status === 'failed' ? outcome.error : undefined}
        onAnalyse={analyse}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('analysis.pendingTitle')} step={ESTIMATE_STEPS.analysis} />}
    >
      {error ? (
        <ErrorState error={error} onRetry={analyse}>
          <Button variant="ghost" label={t('analysis.backToPhotos')} onPress={navigation.goBack} />
        </ErrorState>
      ) : (
        <AnalysisProgress />
      )}
    </Screen>
  );
}
