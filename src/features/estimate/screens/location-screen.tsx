import { zodResolver } from '@hookform/resolvers/zod';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { Illustration } from '../../../components/illustration';
import { Column, Divider, Row } from '../../../components/layout';
import { ErrorNotice, Notice } from '../../../components/notice';
import { isPostcodeError, PostcodeField } from '../../../components/postcode-field';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { usePosition } from '../../../core/device/use-position';
import { postcodeSchema } from '../../../core/forms/postcode';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useServices } from '../../../core/services';
import { useSetLocation } from '../data/request-queries';
import { ESTIMATE_STEPS } from '../domain/steps';

const formSchema = z.object({ postcode: postcodeSchema });

export function LocationScreen({ navigation, route }: ScreenProps<'Location'>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation('estimate');
  const { preferencesStore } = useServices();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { postcode: preferencesStore.getState().postcode ?? '' },
  });
  const setLocation = useSetLocation(requestId);
  const position = usePosition({
    onFound: (coordinates) => sendLocation({ coordinates }),
    onFailure: () => form.setFocus('postcode'),
  });
  const isSendingPostcode = setLocation.isPending && Boolean(setLocation.variables.postcode);

  function sendLocation(location: Schemas['LocationInput']): void {
    setLocation.mutate(location, { onSuccess: () => navigation.popTo('Results', { requestId }) });
  }

  function sendPostcode(): void {
    void form.handleSubmit(sendLocation)();
  }

  return (
    <Screen
      header={<StackHeader title={t('location.title')} step={ESTIMATE_STEPS.prices} />}
      footer={
        <Button
          label={t('location.submit')}
          disabled={!isOnline}
          loading={isSendingPostcode}
          onPress={sendPostcode}
        />
      }
    >
      <Illustration icon={MapPin} />
      <AppText color="textSecondary" align="center">
        {t('location.message')}
      </AppText>
      <Card>
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('location.usePosition')}
          disabled={!isOnline}
          loading={position.isPending || (setLocation.isPending && !isSendingPostcode)}
          onPress={position.requestPosition}
        />
        {position.failure && <Notice tone="warning" message={t(`location.${position.failure}`)} />}
        <Row>
          <Column fill>
            <Divider />
          </Column>
          <AppText variant="secondary">{t('location.or')}</AppText>
          <Column fill>
            <Divider />
          </Column>
        </Row>
        <PostcodeField control={form.control} name="postcode" onSubmitEditing={sendPostcode} />
      </Card>
      {!isPostcodeError(setLocation.error) && <ErrorNotice error={setLocation.error} />}
    </Screen>
  );
}
