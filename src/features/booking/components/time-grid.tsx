import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';

interface TimeGridProps {
  readonly title: string;
  readonly slots: readonly Schemas['Slot'][];
  /** Whether these slots would finish the repair after the driver's deadline. */
  readonly isLate: boolean;
  readonly selectedStart: string | undefined;
  readonly onSelect: (slotStart: string) => void;
}

export function TimeGrid({
  title,
  slots,
  isLate,
  selectedStart,
  onSelect,
}: TimeGridProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatTime } = useFormatter();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {slots.map(({ start }) => {
          const isSelected = start === selectedStart;
          return (
            <View key={start} style={styles.cell}>
              <Pressable
                role="radio"
                aria-label={isLate ? `${formatTime(start)}, ${t('deadline.late')}` : undefined}
                aria-checked={isSelected}
                onPress={() => onSelect(start)}
                style={({ pressed }) => [
                  styles.tile,
                  isLate && styles.late,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                ]}
              >
                {isLate && (
                  <ClockAlert
                    size={sizes.iconSmall}
                    color={isSelected ? colors.textOnDark : colors.warning}
                  />
                )}
                <AppText variant="heading" color={isSelected ? 'textOnDark' : 'text'}>
                  {formatTime(start)}
                </AppText>
              </Pressable>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // A minimum, so that large text widens a cell instead of breaking its time.
  cell: { minWidth: '33.3%', padding: spacing.xs },
  tile: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  late: { backgroundColor: colors.warningTint, borderColor: colors.warningTint },
  pressed: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
