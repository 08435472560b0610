import { useQueryClient } from '@tanstack/react-query';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { IconButton } from '../../../components/icon-button';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { Schemas } from '../../../core/api/types';
import type { ScreenProps } from '../../../core/navigation/routes';
import { storeSearch, useRequest } from '../../estimate/data/request-queries';
import { ESTIMATE_STEPS } from '../../estimate/domain/steps';
import { MapLayout } from '../../map/components/map-layout';
import { MapToggle } from '../../map/components/map-toggle';
import { QuoteCard } from '../components/quote-card';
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
      action={
        <Row gap="none">
          <IconButton icon={MapPinPen} label={t('changeLocation')} onPress={changeLocation} />
          <MapToggle isMapVisible={isMapVisible} onChange={setIsMapVisible} />
        </Row>
      }
    />
  );
  const controls = <SearchControls search={search} onChange={changeSearch} />;
  const list = (
    <QueryState query={quotesQuery} skeleton={SKELETON}>
      {({ items, location, radiusKm }) =>
        items.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('empty.title')}
            message={t('empty.message', { radiusKm, city: location.city })}
          >
            {suggestions}
          </EmptyState>
        ) : (
          <>
            {items.map((quote, index) => (
              <QuoteCard
                key={quote.id}
                quote={quote}
                deadline={request?.details.completionDeadline}
                highlighted={index === 0}
                onPress={() => openQuote(quote)}
              />
            ))}
            {items.length === 1 && (
              <Notice
                title={t('few.title')}
                message={t('few.message', { radiusKm, city: location.city })}
              >
                {suggestions}
              </Notice>
            )}
            <AppText variant="secondary" align="center">
              {t('disclaimer')}
            </AppText>
          </>
        )
      }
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
