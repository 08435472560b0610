import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field';
import { Column, Row } from '../../../components/layout';
import { getMaxVehicleYear, MIN_VEHICLE_YEAR, type VehicleValues } from '../domain/vehicle';
import { createNextKeyProps } from './field-props';

/** The `vehicle` fields of the enclosing `FormProvider`. */
export function VehicleFields(): ReactElement {
  const { t } = useTranslation('account');
  const { control, setFocus } = useFormContext<{ vehicle: VehicleValues }>();
  const yearMessage = t('fields.yearInvalid', {
    minimum: MIN_VEHICLE_YEAR,
    maximum: getMaxVehicleYear(),
  });

  return (
    <>
      <FormTextField
        control={control}
        name="vehicle.plate"
        label={t('fields.plate')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        errorMessages={{ invalid: t('fields.plateInvalid'), duplicate: t('fields.plateDuplicate') }}
        {...createNextKeyProps(() => setFocus('vehicle.make'))}
      />
      <FormTextField
        control={control}
        name="vehicle.make"
        label={t('fields.make')}
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus('vehicle.model'))}
      />
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="vehicle.model"
            label={t('fields.model')}
            autoCapitalize="words"
            autoCorrect={false}
            {...createNextKeyProps(() => setFocus('vehicle.year'))}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="vehicle.year"
            label={t('fields.year')}
            inputMode="numeric"
            returnKeyType="done"
            errorMessages={{ invalid: yearMessage, out_of_range: yearMessage }}
          />
        </Column>
      </Row>
    </>
  );
}
