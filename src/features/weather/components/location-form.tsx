import { zodResolver } from '@hookform/resolvers/zod';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { PostcodeField } from '../../../components/postcode-field';
import { usePosition } from '../../../core/device/use-position';
import { postcodeSchema } from '../../../core/forms/postcode';
import { useIsOnline } from '../../../core/query/use-is-online';
import type { WeatherLocation } from '../domain/forecast';

const formSchema = z.object({ postcode: postcodeSchema });

export function LocationForm({
  onChoose,
}: {
  readonly onChoose: (location: WeatherLocation) => void;
}): ReactElement {
  const { t } = useTranslation(['weather', 'estimate']);
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { postcode: '' } });
  const position = usePosition({ onFound: onChoose });

  function submitPostcode(): void {
    void form.handleSubmit(({ postcode }) => onChoose({ postcode }))();
  }

  return (
    <Card>
      <PostcodeField control={form.control} name="postcode" onSubmitEditing={submitPostcode} />
      <Button label={t('location.submit')} disabled={!isOnline} onPress={submitPostcode} />
      <Button
        compact
        variant="ghost"
        icon={LocateFixed}
        label={t('estimate:location.usePosition')}
        disabled={!isOnline}
        loading={position.isPending}
        onPress={position.requestPosition}
      />
      {position.failure && (
        <Notice tone="warning" message={t(`estimate:location.${position.failure}`)} />
      )}
    </Card>
  );
}
