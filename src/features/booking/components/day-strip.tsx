import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../../components/app-text';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';
import { getDayStatus } from '../domain/slots';

const TILE_WIDTH = 64;

interface DayTileProps {
  readonly day: Schemas['SlotDay'];
  readonly dayIndex: number;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

function DayTile({ day, dayIndex, isSelected, onPress, onLayout }: DayTileProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatLongDate, formatWeekday } = useFormatter();
  const status = getDayStatus(day, dayIndex);
  const isFree = status === 'free';
  const availability = isFree ? t('days.free', { count: day.slots.length }) : t(`days.${status}`);
  const detailColor = isSelected ? 'textOnDark' : 'textSecondary';

  return (
    <Pressable
      role="radio"
      aria-label={`${formatLongDate(day.date)}, ${availability}`}
      aria-checked={isSelected}
      disabled={!isFree}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [
        styles.tile,
        pressed && styles.pressed,
        !isFree && styles.unavailable,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="secondary" color={detailColor}>
        {formatWeekday(day.date)}
      </AppText>
      <AppText variant="title" color={isFree && !isSelected ? 'text' : detailColor}>
        {Number(day.date.slice(-2))}
      </AppText>
      <AppText variant="secondary" color={detailColor}>
        {availability}
      </AppText>
    </Pressable>
  );
}

interface DayStripProps {
  readonly days: readonly Schemas['SlotDay'][];
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
}

/** The days in a row, which opens scrolled to the selected one. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps): ReactElement {
  const { t } = useTranslation('booking');
  const scrollRef = useRef<ScrollView>(null);

  function scrollToTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x - spacing.xl - (TILE_WIDTH + spacing.sm);
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('days.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map((day, dayIndex) => (
        <DayTile
          key={day.date}
          day={day}
          dayIndex={dayIndex}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
          onLayout={(event) => day.date === selectedDate && scrollToTile(event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  tile: {
    minWidth: TILE_WIDTH,
    alignItems: 'center',
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  pressed: { backgroundColor: colors.primaryTint },
  unavailable: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
