import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { EmptyState } from '../../../components/empty-state';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { QuoteCard } from './quote-card';

interface QuoteListProps {
  readonly results: Schemas['QuoteList'];
  readonly sort: Schemas['QuoteSort'];
  readonly deadline: string | undefined;
  /** The `SearchSuggestions`, shown with fewer than two quotes. */
  readonly suggestions: ReactNode;
  readonly onQuotePress: (quote: Schemas['Quote']) => void;
}

export function QuoteList({
  results,
  sort,
  deadline,
  suggestions,
  onQuotePress,
}: QuoteListProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { items, matchCount, radiusKm, location } = results;
  const area = { radiusKm, city: location.city };

  if (items.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('empty.title')} message={t('empty.message', area)}>
        {suggestions}
      </EmptyState>
    );
  }
  return (
    <>
      {items.map((quote, index) => (
        <QuoteCard
          key={quote.id}
          quote={quote}
          deadline={deadline}
          highlighted={index === 0}
          onPress={() => onQuotePress(quote)}
        />
      ))}
      {items.length === 1 && (
        <Notice title={t('few.title')} message={t('few.message', area)}>
          {suggestions}
        </Notice>
      )}
      <Column gap="xs">
        {matchCount > items.length && (
          <AppText variant="secondaryStrong" align="center">
            {t(`selection.${sort}`, { shownCount: items.length, matchCount })}
          </AppText>
        )}
        <AppText variant="secondary" align="center">
          {t('disclaimer')}
        </AppText>
      </Column>
    </>
  );
}
