import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { usePosition } from '../../../core/device/use-position';
import { useShopFormContext } from '../data/use-shop-form';

export function PositionCard(): ReactElement {
  const { t } = useTranslation('shop');
  const { control } = useShopFormContext();
  const { field, fieldState } = useController({ control, name: 'coordinates' });
  const position = usePosition({ onFound: field.onChange });

  if (field.value) {
    return (
      <Card>
        {fieldState.invalid ? (
          <Notice tone="danger" message={t('position.tooFar')} />
        ) : (
          <Notice tone="success" message={t('position.recorded')} />
        )}
        <Button
          compact
          variant="ghost"
          label={t('position.remove')}
          onPress={() => field.onChange(null)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="secondary">{t('position.message')}</AppText>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('position.use')}
        loading={position.isPending}
        onPress={position.requestPosition}
      />
      {position.failure && <Notice tone="warning" message={t(`position.${position.failure}`)} />}
    </Card>
  );
}
