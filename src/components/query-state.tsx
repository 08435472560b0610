import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { FadeInView } from './fade-in-view';
import { Column } from './layout';

interface QueryStateProps<Data> {
  readonly query: {
    readonly data: Data | undefined;
    readonly error: Error | null;
    readonly isPaused: boolean;
    readonly isFetching: boolean;
    refetch(): Promise<unknown>;
  };
  readonly skeleton: ReactNode;
  /** Keeps the content at its own height, for a query that is one section of a screen. */
  readonly inline?: boolean;
  readonly children: (data: Data) => ReactNode;
}

/** Renders a query's data when there is any, and otherwise its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton,
  inline = false,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return (
      <FadeInView style={[styles.content, !inline && styles.fill]}>
        {children(query.data)}
      </FadeInView>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {skeleton}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  fill: { flexGrow: 1 },
});
