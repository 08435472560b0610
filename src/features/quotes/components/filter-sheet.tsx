import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import { Sheet } from '../../../components/sheet';
import { useFormatter } from '../../../core/format/use-formatter';
import { ServiceCheckboxes } from '../../repairers/components/service-checkboxes';
import {
  DEFAULT_RADIUS_KM,
  FILTER_SERVICES,
  toggleService,
  WIDE_RADIUS_KM,
  type QuoteSearch,
} from '../domain/search';

const RADII_KM = [DEFAULT_RADIUS_KM, WIDE_RADIUS_KM] as const;

interface FilterSheetProps {
  readonly visible: boolean;
  readonly search: QuoteSearch;
  readonly onChange: (search: QuoteSearch) => void;
  readonly onClose: () => void;
}

export function FilterSheet({
  visible,
  search,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['quotes', 'repairers']);
  const { formatDistance } = useFormatter();

  return (
    <Sheet
      visible={visible}
      title={t('filters')}
      onClose={onClose}
      footer={<Button label={t('showResults')} onPress={onClose} />}
    >
      <Section title={t('radius')}>
        <SegmentedControl
          label={t('radius')}
          options={RADII_KM.map((value) => ({ value, label: formatDistance(value) }))}
          value={search.radiusKm}
          onChange={(radiusKm) => onChange({ ...search, radiusKm })}
        />
      </Section>
      <Section title={t('repairers:servicesTitle')}>
        <ServiceCheckboxes
          services={FILTER_SERVICES}
          checkedServices={search.services}
          onToggle={(service) => onChange(toggleService(search, service))}
        />
      </Section>
    </Sheet>
  );
}
