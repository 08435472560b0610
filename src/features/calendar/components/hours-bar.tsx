import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import type { RangeValues } from '../domain/template';
import { rangeSchema } from '../domain/template-schema';
import { DAY_MINUTES } from '../domain/time-of-day';

function convertToPercent(minutes: number): `${number}%` {
  return `${(100 * minutes) / DAY_MINUTES}%`;
}

/** Draws the valid `ranges` of a day on a line from midnight to midnight. */
export function HoursBar({ ranges }: { readonly ranges: readonly RangeValues[] }): ReactElement {
  const validRanges = ranges.flatMap((values) => rangeSchema.safeParse(values).data ?? []);
  return (
    <View style={styles.track}>
      {validRanges.map(({ start, end }, index) => (
        <View
          key={index}
          style={[
            styles.range,
            { left: convertToPercent(start), width: convertToPercent(end - start) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    marginTop: spacing.sm,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
  range: {
    position: 'absolute',
    height: '100%',
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
  },
});
