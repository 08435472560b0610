import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { ConfirmationSheet } from '../../../components/confirmation-sheet';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useIsOnline } from '../../../core/query/use-is-online';
import { spacing } from '../../../theme/tokens';
import { useRemoveVehicle } from '../data/vehicle-queries';
import { formatVehicleName } from '../domain/vehicle';
import { NumberPlate } from './number-plate';

export function VehicleCard({ vehicle }: { readonly vehicle: Schemas['Vehicle'] }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const removal = useRemoveVehicle(vehicle.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatVehicleName(vehicle);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column gap="sm" fill>
          <AppText variant="bodyStrong">{name}</AppText>
          <Row wrap>
            <NumberPlate plate={vehicle.plate} />
            <AppText variant="secondary">{vehicle.year}</AppText>
          </Row>
        </Column>
        <Row gap="none">
          <IconButton
            icon={Pencil}
            color="primary"
            label={t('vehicles.edit', { name })}
            disabled={!isOnline}
            onPress={() => navigation.navigate('VehicleForm', { vehicle })}
          />
          <IconButton
            icon={Trash}
            color="danger"
            label={t('vehicles.remove', { name })}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Row>
      <ConfirmationSheet
        visible={isConfirming}
        title={t('vehicles.removeTitle')}
        message={t('vehicles.removeMessage', { name })}
        confirmLabel={t('common:actions.remove')}
        mutation={removal}
        onConfirm={() => removal.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xs },
});
