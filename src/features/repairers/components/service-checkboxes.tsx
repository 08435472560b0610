import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { SERVICE_ICONS } from './service-badge';

interface ServiceCheckboxesProps {
  readonly services: readonly Schemas['Service'][];
  readonly checkedServices: readonly Schemas['Service'][];
  readonly onToggle: (service: Schemas['Service']) => void;
}

export function ServiceCheckboxes({
  services,
  checkedServices,
  onToggle,
}: ServiceCheckboxesProps): ReactElement {
  const { t } = useTranslation('repairers');
  return (
    <Column gap="none">
      {services.map((service) => (
        <ChoiceRow
          key={service}
          role="checkbox"
          icon={SERVICE_ICONS[service]}
          label={t(`services.${service}`)}
          description={t(`serviceHints.${service}`)}
          checked={checkedServices.includes(service)}
          onPress={() => onToggle(service)}
        />
      ))}
    </Column>
  );
}
