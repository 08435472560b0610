import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import { useFormatter } from '../../../core/format/use-formatter';
import { useForecast } from '../data/weather-queries';
import { CONDITION_ICONS } from '../domain/forecast';

export function WeatherCard(): ReactElement {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { formatTemperature } = useFormatter();
  const { forecast } = useForecast();
  const today = forecast?.today;
  const description = today
    ? `${forecast.location.city} · ${t(`conditions.${today.condition}`)}, ${formatTemperature(today.maxTemperature)}`
    : t('invitation');
  return (
    <LinkCard
      leading={
        <IconTile icon={CONDITION_ICONS[today?.condition ?? 'partly_cloudy']} tone="warning" />
      }
      title={t('title')}
      description={description}
      onPress={() => navigation.navigate('Weather')}
    />
  );
}
