import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';

interface TimeGridProps {
  readonly title: string;
  readonly slots: readonly Schemas['Slot'][];
  readonly selectedStart: string | undefined;
  readonly onSelect: (slotStart: string) => void;
}

export function TimeGrid({ title, slots, selectedStart, onSelect }: TimeGridProps): ReactElement {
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
                aria-checked={isSelected}
                onPress={() => onSelect(start)}
                style={({ pressed }) => [
                  styles.tile,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                ]}
              >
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
