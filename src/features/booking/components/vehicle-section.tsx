import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import { Section } from '../../../components/section';
import { SkeletonCard } from '../../../components/skeleton-card';
import { VehicleFields } from '../../account/components/vehicle-fields';
import { formatVehicleDetails, formatVehicleName } from '../../account/domain/vehicle';
import type { VehicleChoice } from '../data/use-booking-form';

/** The account's vehicles to pick from, and the fields of another one. */
export function VehicleSection({
  vehicles,
  isLoading,
  savedVehicle,
  selectVehicle,
}: VehicleChoice): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Section title={t('gate.vehicle')}>
      {isLoading ? (
        <SkeletonCard hasAvatar />
      ) : (
        <Card>
          {vehicles.length > 0 && (
            <Column gap="none" role="radiogroup" aria-label={t('gate.vehicle')}>
              {vehicles.map((vehicle) => (
                <ChoiceRow
                  key={vehicle.id}
                  role="radio"
                  icon={Car}
                  label={formatVehicleName(vehicle)}
                  description={formatVehicleDetails(vehicle)}
                  checked={vehicle === savedVehicle}
                  onPress={() => selectVehicle(vehicle.id)}
                />
              ))}
              <ChoiceRow
                role="radio"
                icon={Plus}
                label={t('gate.anotherVehicle')}
                checked={!savedVehicle}
                onPress={() => selectVehicle(null)}
              />
            </Column>
          )}
          {!savedVehicle && <VehicleFields />}
        </Card>
      )}
    </Section>
  );
}
