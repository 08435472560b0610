import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/card';
import { DiscardGuard } from '../../../components/discard-guard';
import { StackHeader } from '../../../components/header';
import { Screen } from '../../../components/screen';
import { SubmitButton } from '../../../components/submit-button';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services';
import { VehicleFields } from '../components/vehicle-fields';
import { useSaveVehicle } from '../data/vehicle-queries';
import { EMPTY_VEHICLE, vehicleSchema } from '../domain/vehicle';

const formSchema = z.object({ vehicle: vehicleSchema });

const FIELD_NAMES = {
  plate: 'vehicle.plate',
  make: 'vehicle.make',
  model: 'vehicle.model',
  year: 'vehicle.year',
} as const;

export function VehicleFormScreen({ navigation, route }: ScreenProps<'VehicleForm'>): ReactElement {
  const { vehicle: savedVehicle } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const { platform } = useServices();
  // The id is fixed before the first attempt, so that a retry cannot add the vehicle twice.
  const [id] = useState(() => savedVehicle?.id ?? platform.createUuid());
  const saveVehicle = useSaveVehicle();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      vehicle: savedVehicle ? { ...savedVehicle, year: String(savedVehicle.year) } : EMPTY_VEHICLE,
    },
  });
  const mutation = useFormMutation({
    form,
    fieldNames: FIELD_NAMES,
    mutationFn: ({ vehicle }) => saveVehicle({ id, ...vehicle }),
    onSuccess: () => navigation.popTo('Vehicles'),
  });

  return (
    <Screen
      header={<StackHeader title={t(savedVehicle ? 'vehicles.editTitle' : 'vehicles.add')} />}
      footer={<SubmitButton label={t('common:actions.save')} mutation={mutation} />}
    >
      <Card>
        <FormProvider {...form}>
          <VehicleFields />
        </FormProvider>
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
