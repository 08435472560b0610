import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { VehicleCard } from '../components/vehicle-card';
import { useVehicles } from '../data/vehicle-queries';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const vehiclesQuery = useVehicles();

  return (
    <Screen
      query={vehiclesQuery}
      header={<StackHeader title={t('vehicles.title')} />}
      footer={
        !vehiclesQuery.isLoadingError && (
          <Button
            icon={Plus}
            label={t('vehicles.add')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('VehicleForm', {})}
          />
        )
      }
    >
      <QueryState query={vehiclesQuery} skeleton={<SkeletonCard hasFigure />}>
        {(vehicles) =>
          vehicles.length > 0 ? (
            vehicles.map((vehicle) => <VehicleCard key={vehicle.id} vehicle={vehicle} />)
          ) : (
            <EmptyState
              icon={Car}
              title={t('vehicles.emptyTitle')}
              message={t('vehicles.emptyMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
