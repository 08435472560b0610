import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import { Sheet } from '../../../components/sheet';
import { useFormatter } from '../../../core/format/use-formatter';
import { SERVICE_ICONS } from '../../repairers/components/service-badge';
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
      </Section>
    </Sheet>
  );
}
