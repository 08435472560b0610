import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Row } from '../../../components/layout';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, opacities, radii, sizes, spacing } from '../../../theme/tokens';
import { useForecast } from '../data/weather-queries';
import { CONDITION_ICONS } from '../domain/forecast';

/** Shows the town and today's maximum when they are known, and opens the Weather screen. */
export function WeatherChip(): ReactElement {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const { formatTemperature } = useFormatter();
  const { forecast } = useForecast();
  const today = forecast?.today;
  const city = today && forecast.location.city;
  const temperature = today && formatTemperature(today.maxTemperature);
  const Icon = CONDITION_ICONS[today?.condition ?? 'partly_cloudy'];

  return (
    <Pressable
      role="button"
      aria-label={today ? t('chipLabel', { city, temperature }) : t('title')}
      onPress={() => navigation.navigate('Weather')}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <Row gap="xs" style={styles.chip}>
        <Icon size={sizes.iconSmall} color={colors.text} style={styles.fixed} />
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {city ?? t('title')}
        </AppText>
        {temperature && (
          <AppText variant="secondaryStrong" style={styles.fixed}>
            {`· ${temperature}`}
          </AppText>
        )}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '50%', justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
  fixed: { flexShrink: 0 },
});
