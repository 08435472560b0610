import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/chip';
import { HorizontalScroll } from '../../../components/horizontal-scroll';
import { Column } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import { SegmentedControl } from '../../../components/segmented-control';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useRequest, useSetDetails } from '../../estimate/data/request-queries';
import {
  DEFAULT_RADIUS_KM,
  FILTER_SERVICES,
  SORTS,
  toggleService,
  type QuoteSearch,
} from '../domain/search';
import { DeadlineChip } from './deadline-chip';
import { FilterSheet } from './filter-sheet';

interface SearchControlsProps {
  readonly requestId: string;
  readonly search: QuoteSearch;
  readonly onChange: (search: QuoteSearch) => void;
  readonly onChangeLocation: () => void;
}

/** The sort, then a row of chips: the filters, the location, the deadline and each service. */
export function SearchControls({
  requestId,
  search,
  onChange,
  onChangeLocation,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation(['quotes', 'repairers']);
  const isOnline = useIsOnline();
  const request = useRequest(requestId).data;
  const setDetails = useSetDetails(requestId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = search.services.length + (search.radiusKm === DEFAULT_RADIUS_KM ? 0 : 1);
  const details = setDetails.isPending ? setDetails.variables : request?.details;
  const city = request?.location?.city;

  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('sortLabel')}
        options={SORTS.map((sort) => ({ value: sort, label: t(`sorts.${sort}`) }))}
        value={search.sort}
        onChange={(sort) => onChange({ ...search, sort })}
      />
      <HorizontalScroll gap="sm">
        <Chip
          icon={SlidersHorizontal}
          label={filterCount > 0 ? t('filtersWithCount', { filterCount }) : t('filters')}
          onPress={() => setIsSheetVisible(true)}
        />
        {city && (
          <Chip
            icon={MapPin}
            label={city}
            accessibilityLabel={t('changeLocation', { city })}
            onPress={onChangeLocation}
          />
        )}
        {details && (
          <DeadlineChip
            deadline={details.completionDeadline}
            disabled={!isOnline || setDetails.isPending}
            onChange={(completionDeadline) => setDetails.mutate({ ...details, completionDeadline })}
          />
        )}
        {FILTER_SERVICES.map((service) => (
          <Chip
            key={service}
            label={t(`repairers:services.${service}`)}
            checked={search.services.includes(service)}
            onPress={() => onChange(toggleService(search, service))}
          />
        ))}
      </HorizontalScroll>
      <ErrorNotice error={setDetails.error} />
      <FilterSheet
        visible={isSheetVisible}
        search={search}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
