import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '../../../components/screen-frame';
import type { Schemas } from '../../../core/api/types';
import { spacing } from '../../../theme/tokens';
import { ResultsMap } from './results-map';

interface MapLayoutProps {
  readonly query: UseQueryResult<Schemas['QuoteList']>;
  readonly header: ReactElement;
  /** The sort and the filters. */
  readonly controls: ReactNode;
  /** Replaces the map when the query is empty, failed or offline. */
  readonly fallback: ReactNode;
  readonly onQuotePress: (quote: Schemas['Quote']) => void;
  readonly onShowList: () => void;
}

/** Results as a map. It has no scroll view around the map, which would take the drag gestures. */
export function MapLayout({
  query,
  header,
  controls,
  fallback,
  ...mapProps
}: MapLayoutProps): ReactElement {
  const isMapShown = query.isLoading || Boolean(query.data?.items.length);
  return (
    <ScreenFrame query={query} header={header}>
      <View style={styles.controls}>{controls}</View>
      {isMapShown ? (
        <ResultsMap results={query.data} {...mapProps} />
      ) : (
        <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>{fallback}</ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
