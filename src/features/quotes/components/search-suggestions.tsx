import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { WIDE_RADIUS_KM, type QuoteSearch } from '../domain/search';

interface SearchSuggestionsProps {
  readonly search: QuoteSearch;
  readonly onChange: (search: QuoteSearch) => void;
  readonly onChangeLocation: () => void;
}

/** The buttons that can bring more repairers into a search with few or no matches. */
export function SearchSuggestions({
  search,
  onChange,
  onChangeLocation,
}: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation('quotes');
  return (
    <>
      {search.radiusKm === WIDE_RADIUS_KM ? (
        <Button label={t('tryAnotherPostcode')} onPress={onChangeLocation} />
      ) : (
        <Button
          label={t('widenRadius', { radiusKm: WIDE_RADIUS_KM })}
          onPress={() => onChange({ ...search, radiusKm: WIDE_RADIUS_KM })}
        />
      )}
      {search.services.length > 0 && (
        <Button
          variant="secondary"
          label={t('clearFilters')}
          onPress={() => onChange({ ...search, services: [] })}
        />
      )}
    </>
  );
}
