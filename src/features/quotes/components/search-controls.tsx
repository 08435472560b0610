import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Chip } from '../../../components/chip';
import { ChoiceRow } from '../../../components/choice-row';
import { HorizontalScroll } from '../../../components/horizontal-scroll';
import { Column } from '../../../components/layout';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import { Sheet } from '../../../components/sheet';
import { useFormatter } from '../../../core/format/use-formatter';
import { SERVICE_ICONS } from '../../repairers/components/service-badge';
import {
  DEFAULT_RADIUS_KM,
  FILTER_SERVICES,
  SORTS,
  toggleService,
  WIDE_RADIUS_KM,
  type QuoteSearch,
} from '../domain/search';

const RADII_KM = [DEFAULT_RADIUS_KM, WIDE_RADIUS_KM] as const;

interface SearchControlsProps {
  readonly search: QuoteSearch;
  readonly onChange: (search: QuoteSearch) => void;
}

export function SearchControls({ search, onChange }: SearchControlsProps): ReactElement {
  const { t } = useTranslation(['quotes', 'repairers']);
  const { formatDistance } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = search.services.length;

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
        {FILTER_SERVICES.map((service) => (
          <Chip
            key={service}
            label={t(`repairers:services.${service}`)}
            checked={search.services.includes(service)}
            onPress={() => onChange(toggleService(search, service))}
          />
        ))}
      </HorizontalScroll>
      <Sheet visible={isSheetVisible} title={t('filters')} onClose={() => setIsSheetVisible(false)}>
        <Column gap="none">
          {FILTER_SERVICES.map((service) => (
            <ChoiceRow
              key={service}
              role="checkbox"
              icon={SERVICE_ICONS[service]}
              label={t(`repairers:services.${service}`)}
              description={t(`repairers:serviceHints.${service}`)}
              checked={search.services.includes(service)}
              onPress={() => onChange(toggleService(search, service))}
            />
          ))}
        </Column>
        <Section title={t('radius')}>
          <SegmentedControl
            label={t('radius')}
            options={RADII_KM.map((value) => ({ value, label: formatDistance(value) }))}
            value={search.radiusKm}
            onChange={(radiusKm) => onChange({ ...search, radiusKm })}
          />
        </Section>
        <Button label={t('showResults')} onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </Column>
  );
}
