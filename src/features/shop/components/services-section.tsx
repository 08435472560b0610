import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { FieldError } from '../../../components/field-error';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { toggleItem } from '../../../core/forms/toggle-item';
import { ServiceCheckboxes } from '../../repairers/components/service-checkboxes';
import { useShopFormContext } from '../data/use-shop-form';
import { EXTRA_SERVICES, MAIN_SERVICES } from '../domain/shop-form';

export function ServicesSection(): ReactElement {
  const { t } = useTranslation('shop');
  const { control } = useShopFormContext();
  const { field, fieldState } = useController({ control, name: 'services' });

  function renderGroup(title: string, services: readonly Schemas['Service'][]): ReactElement {
    return (
      <Column gap="none">
        <AppText variant="heading">{title}</AppText>
        <ServiceCheckboxes
          services={services}
          checkedServices={field.value}
          onToggle={(service) => field.onChange(toggleItem(field.value, service))}
        />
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
