import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { ChoiceRow } from '../../../components/choice-row';
import { FieldError } from '../../../components/field-error';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { toggleItem } from '../../../core/forms/toggle-item';
import { SERVICE_ICONS } from '../../repairers/components/service-badge';
import { useShopFormContext } from '../data/use-shop-form';
import { EXTRA_SERVICES, MAIN_SERVICES } from '../domain/shop-form';

export function ServicesSection(): ReactElement {
  const { t } = useTranslation(['shop', 'repairers']);
  const { control } = useShopFormContext();
  const { field, fieldState } = useController({ control, name: 'services' });

  function renderGroup(title: string, services: readonly Schemas['Service'][]): ReactElement {
    return (
      <Column gap="none">
        <AppText variant="heading">{title}</AppText>
        {services.map((service) => (
          <ChoiceRow
            key={service}
            role="checkbox"
            icon={SERVICE_ICONS[service]}
            label={t(`repairers:services.${service}`)}
            description={t(`repairers:serviceHints.${service}`)}
            checked={field.value.includes(service)}
            onPress={() => field.onChange(toggleItem(field.value, service))}
          />
        ))}
      </Column>
    );
  }

  return (
    <>
      <Card>
        {renderGroup(t('services.main'), MAIN_SERVICES)}
        {fieldState.invalid && <FieldError message={t('services.required')} />}
      </Card>
      <Card>{renderGroup(t('services.extra'), EXTRA_SERVICES)}</Card>
    </>
  );
}
