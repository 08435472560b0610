import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { DarkSkeletonCard } from '../../../components/dark-skeleton-card';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { Column, Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import { hasErrorCode } from '../../../core/api/api-error';
import { useErrorMessage } from '../../../core/api/use-error-message';
import { useServices } from '../../../core/services';
import { ForecastList } from '../components/forecast-list';
import { LocationForm } from '../components/location-form';
import { TodayCard } from '../components/today-card';
import { useForecast } from '../data/weather-queries';
import type { WeatherLocation } from '../domain/forecast';

export function WeatherScreen(): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { preferencesStore } = useServices();
  const getErrorMessage = useErrorMessage();
  const [chosenLocation, setChosenLocation] = useState<WeatherLocation>();
  const [isChangingLocation, setIsChangingLocation] = useState(false);
  const { hasLocation, query, forecast } = useForecast(chosenLocation);
  // The form stays while a location from it loads, so that a refused postcode can be corrected.
  const isFirstLoad = query.isLoading && !chosenLocation;
  const isFormShown = forecast ? isChangingLocation : !isFirstLoad;
  const resolvedPostcode = chosenLocation && forecast?.location.postcode;

  useEffect(() => {
    if (resolvedPostcode) {
      preferencesStore.setState({ postcode: resolvedPostcode });
    }
  }, [preferencesStore, resolvedPostcode]);

  function getUnavailableCause(): string {
    if (query.isPaused) {
      return t('common:offline.message');
    }
    const isMissing = !query.error || hasErrorCode(query.error, 'forecast_unavailable');
    return isMissing ? t('unavailable.message') : getErrorMessage(query.error);
  }

  function renderState(): ReactElement {
    if (!hasLocation) {
      return <EmptyState icon={CloudSun} title={t('location.title')} message={t('invitation')} />;
    }
    if (forecast) {
      return (
        <Row justify="space-between">
          <AppText variant="title" role="heading">
            {forecast.location.city}
          </AppText>
          <Button
            compact
            variant="ghost"
            icon={MapPin}
            label={t(isChangingLocation ? 'common:actions.cancel' : 'common:actions.change')}
            onPress={() => setIsChangingLocation(!isChangingLocation)}
          />
        </Row>
      );
    }
    if (query.isFetching) {
      return (
        <Column accessible role="progressbar" aria-label={t('common:loading')}>
          <DarkSkeletonCard />
          <SkeletonCard hasAvatar hasFigure lineCount={4} />
        </Column>
      );
    }
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('unavailable.title')}
        message={getUnavailableCause()}
      >
        <Button
          variant="secondary"
          label={t('common:actions.retry')}
          disabled={query.isPaused}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }

  return (
    <Screen query={forecast && query} header={<StackHeader title={t('title')} />}>
      {/* The wrapper stops an empty state from filling the screen, away from its form. */}
      <View>{renderState()}</View>
      {isFormShown && (
        <LocationForm
          onChoose={(location) => {
            setChosenLocation(location);
            setIsChangingLocation(false);
          }}
        />
      )}
      {forecast?.today && <TodayCard day={forecast.today} />}
      {forecast && forecast.nextDays.length > 0 && <ForecastList days={forecast.nextDays} />}
    </Screen>
  );
}
