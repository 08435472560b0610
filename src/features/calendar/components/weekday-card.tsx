import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { colors, sizes, spacing } from '../../../theme/tokens';
import type { RangeValues, Weekday } from '../domain/template';
import { rangeSchema } from '../domain/template-schema';
import { formatMinutes } from '../domain/time-of-day';
import { HoursBar } from './hours-bar';

function formatRange(values: RangeValues): string {
  const range = rangeSchema.safeParse(values).data;
  const times = range ? [range.start, range.end].map(formatMinutes) : [values.start, values.end];
  return times.join('–');
}

interface WeekdayCardProps {
  readonly weekday: Weekday;
  readonly ranges: readonly RangeValues[];
  /** Expands the card, which then stays expanded while the error is being corrected. */
  readonly hasError: boolean;
  readonly children: ReactNode;
}

/** A weekday's hours on one line, which expands to its fields. */
export function WeekdayCard({
  weekday,
  ranges,
  hasError,
  children,
}: WeekdayCardProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  const name = t(`weekdays.${weekday}`);
  const isClosed = ranges.length === 0;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card flush label={name}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <Column gap="none" fill>
          <AppText variant="heading" color={isClosed ? 'textSecondary' : 'text'}>
            {name}
          </AppText>
          <AppText variant="secondary">
            {isClosed ? t('day.closed') : ranges.map(formatRange).join(', ')}
          </AppText>
          {!isClosed && <HoursBar ranges={ranges} />}
        </Column>
        <Chevron size={sizes.icon} color={colors.textSecondary} />
      </Pressable>
      {isExpanded && (
        <Column gap="sm" style={styles.body}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.primaryTint },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
