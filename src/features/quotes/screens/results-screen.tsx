import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { storeSearch, useRequest } from '../../estimate/data/request-queries';
import { ESTIMATE_STEPS } from '../../estimate/domain/steps';
import { MapLayout } from '../../map/components/map-layout';
import { MapToggle } from '../../map/components/map-toggle';
import { QuoteList } from '../components/quote-list';
import { SearchControls } from '../components/search-controls';
import { SearchSuggestions } from '../components/search-suggestions';
import { useQuotes } from '../data/quote-queries';
import { DEFAULT_SEARCH, type QuoteSearch } from '../domain/search';

const SKELETON = [1, 2, 3].map((rank) => (
  <SkeletonCard key={rank} hasAvatar hasFigure lineCount={2} />
));

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation('quotes');
  const queryClient = useQueryClient();
  // Each screen that opens this one has cached the request.
  const request = useRequest(requestId).data;
  const [search, setSearch] = useState(request?.search ?? DEFAULT_SEARCH);
  const [isMapVisible, setIsMapVisible] = useState(false);
  const quotesQuery = useQuotes(requestId, search);
  const results = quotesQuery.data;

  function changeSearch(newSearch: QuoteSearch): void {
    setSearch(newSearch);
    storeSearch(queryClient, requestId, newSearch);
  }

  function changeLocation(): void {
    navigation.navigate('Location', { requestId });
  }

  function openQuote(quote: Schemas['Quote']): void {
    navigation.navigate('RepairerDetail', {
      repairerId: quote.repairer.id,
      estimate: { requestId, quote },
    });
  }

  const title = results?.items.length
    ? t('title', { count: results.items.length, postcode: results.location.postcode })
    : t('pendingTitle');
  const suggestions = (
    <SearchSuggestions search={search} onChange={changeSearch} onChangeLocation={changeLocation} />
  );

  const header = (
    <StackHeader
      title={title}
      step={ESTIMATE_STEPS.prices}
      action={<MapToggle isMapVisible={isMapVisible} onChange={setIsMapVisible} />}
    />
  );
  const controls = (
    <SearchControls
      requestId={requestId}
      search={search}
      onChange={changeSearch}
      onChangeLocation={changeLocation}
    />
  );
  const list = (
    <QueryState query={quotesQuery} skeleton={SKELETON}>
      {(loadedResults) => (
        <QuoteList
          results={loadedResults}
          sort={search.sort}
          deadline={request?.details.completionDeadline}
          suggestions={suggestions}
          onQuotePress={openQuote}
        />
      )}
    </QueryState>
  );

  if (isMapVisible) {
    return (
      <MapLayout
        query={quotesQuery}
        header={header}
        controls={controls}
        fallback={list}
        onQuotePress={openQuote}
        onShowList={() => setIsMapVisible(false)}
      />
    );
  }

  return (
    <Screen query={quotesQuery} header={header}>
      {controls}
      {list}
    </Screen>
  );
}
