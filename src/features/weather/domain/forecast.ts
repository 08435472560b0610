import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import type { Schemas } from '../../../core/api/types';
import { getCurrentDate } from '../../../core/format/calendar-date';

type ForecastDay = Schemas['ForecastDay'];

const MAX_FORECAST_AGE_MS = 24 * 60 * 60 * 1000;

export const CONDITION_ICONS: Record<Schemas['WeatherCondition'], LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  snow: CloudSnow,
  hail: CloudHail,
  thunderstorm: CloudLightning,
};

export type WeatherLocation = { readonly postcode: string } | Schemas['Coordinates'];

export interface Forecast {
  readonly location: Schemas['Location'];
  /** Absent when the forecast starts on a later day. */
  readonly today?: ForecastDay;
  readonly nextDays: readonly ForecastDay[];
}

/** Applies the server's expiry to a cached response, and drops the days that have passed. */
export function getCurrentForecast(weather: Schemas['Weather']): Forecast | undefined {
  const currentDate = getCurrentDate();
  const today = weather.days.find(({ date }) => date === currentDate);
  const nextDays = weather.days.filter(({ date }) => date > currentDate);
  const hasExpired = Date.now() - Date.parse(weather.importedAt) > MAX_FORECAST_AGE_MS;
  if (hasExpired || (!today && nextDays.length === 0)) {
    return undefined;
  }
  return { location: weather.location, today, nextDays };
}

/** Returns what a driver should beware of on that day. */
export function getHazard(
  day: ForecastDay,
): 'fog' | 'rain' | 'snow' | 'hail' | 'thunderstorm' | 'frost' | undefined {
  const { condition, minTemperature } = day;
  if (condition === 'clear' || condition === 'partly_cloudy' || condition === 'cloudy') {
    return minTemperature <= 0 ? 'frost' : undefined;
  }
  return condition;
}
