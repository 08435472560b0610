import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { spacing } from '../theme/tokens';

interface FailureScreenProps {
  readonly resetErrorBoundary: () => void;
}

/** Replaces the app when its stored data cannot be read, or a screen throws. */
export function FailureScreen({ resetErrorBoundary }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState icon={TriangleAlert} tone="danger" title={t('errorTitle')} message={t('failure')}>
        <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.xl },
});
