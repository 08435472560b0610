import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import type { PagedQuery } from '../core/query/use-paged-query';
import { colors } from '../theme/tokens';
import { Button } from './button';
import { Column } from './layout';
import { QueryState } from './query-state';
import {
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  useRefreshControl,
  type FrameProps,
} from './screen-frame';
import { SkeletonCard } from './skeleton-card';

const SKELETON = [1, 2, 3].map((row) => <SkeletonCard key={row} hasAvatar lineCount={1} />);

export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

/** The end of a paginated list: a spinner while the next page loads, or a retry when it failed. */
export function NextPageState({
  query,
}: {
  readonly query: PagedQuery<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Button variant="ghost" label={t('actions.retry')} onPress={() => loadNextPage(query)} />
    );
  }
  return null;
}

interface ListScreenProps<Item> extends FrameProps {
  readonly query: PagedQuery<Item>;
  readonly renderItem: ListRenderItem<Item>;
  readonly keyExtractor: (item: Item) => string;
  /** Shown above the items in every state. */
  readonly listHeader?: ReactElement;
  /** An `EmptyState`. */
  readonly empty: ReactNode;
}

/** A screen made of one virtualised, paginated list, with its four states. */
export function ListScreen<Item>({
  renderItem,
  keyExtractor,
  listHeader,
  empty,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { query } = frameProps;
  const refreshControl = useRefreshControl(query);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={query.data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        refreshControl={refreshControl}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Column style={styles.state}>
            <QueryState query={query} skeleton={SKELETON}>
              {() => empty}
            </QueryState>
          </Column>
        }
        ListFooterComponent={<NextPageState query={query} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
