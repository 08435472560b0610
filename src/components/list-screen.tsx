import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import type { PagedQuery } from '../core/query/use-paged-query';
import { colors } from '../theme/tokens';
import { Button } from './button';
import { FadeInView } from './fade-in-view';
import { Column } from './layout';
import { QueryState } from './query-state';
import {
  SCREEN_CONTENT_STYLE,
  ScreenFrame,
  useRefreshControl,
  type FrameProps,
} from './screen-frame';
import { Section } from './section';
import { SkeletonCard, type SkeletonCardProps } from './skeleton-card';

const SKELETON_ROWS = [1, 2, 3];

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
  /** Consecutive items with the same title form a section. */
  readonly getSectionTitle?: (item: Item) => string;
  /** Shown above the items in every state. */
  readonly listHeader?: ReactElement;
  /** The shape of an item while the list loads. */
  readonly itemSkeleton?: SkeletonCardProps;
  /** An `EmptyState`. */
  readonly empty: ReactNode;
}

/** A screen made of one virtualised, paginated list, with its four states. */
export function ListScreen<Item>({
  renderItem,
  keyExtractor,
  getSectionTitle,
  listHeader,
  itemSkeleton = { hasAvatar: true, lineCount: 1 },
  empty,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const { query } = frameProps;
  const refreshControl = useRefreshControl(query);
  const skeleton = SKELETON_ROWS.map((row) => <SkeletonCard key={row} {...itemSkeleton} />);

  function renderRow(itemInfo: ListRenderItemInfo<Item>): ReactElement {
    const title = getSectionTitle?.(itemInfo.item);
    const previousItem = query.data?.[itemInfo.index - 1];
    const startsSection = title && (!previousItem || getSectionTitle?.(previousItem) !== title);
    const content = renderItem(itemInfo);
    return (
      <FadeInView>
        {startsSection ? <Section title={title}>{content}</Section> : content}
      </FadeInView>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={query.data}
        renderItem={renderRow}
        keyExtractor={keyExtractor}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Column style={styles.state}>
            <QueryState query={query} skeleton={skeleton}>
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
