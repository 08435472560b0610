import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { useFormatter } from '../core/format/use-formatter';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

const TILE_WIDTH = 64;

export interface StripDay {
  readonly date: string;
  /** The day's availability, such as "3 free". */
  readonly caption: string;
  readonly isAvailable: boolean;
  readonly disabled?: boolean;
  /** Marks the day with an icon, and tells screen readers why. */
  readonly warning?: string;
}

interface DayTileProps {
  readonly day: StripDay;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

function DayTile({ day, isSelected, onPress, onLayout }: DayTileProps): ReactElement {
  const { formatLongDate, formatWeekday } = useFormatter();
  const detailColor = isSelected ? 'textOnDark' : 'textSecondary';

  return (
    <Pressable
      role="radio"
      aria-label={[formatLongDate(day.date), day.caption, day.warning].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={day.disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [
        styles.tile,
        !day.isAvailable && styles.unavailable,
        Boolean(day.warning) && styles.warning,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Row gap="xs">
        <AppText variant="secondary" color={detailColor}>
          {formatWeekday(day.date)}
        </AppText>
        {day.warning && (
          <ClockAlert
            size={sizes.iconSmall}
            color={isSelected ? colors.textOnDark : colors.warning}
          />
        )}
      </Row>
      <AppText variant="title" color={day.isAvailable && !isSelected ? 'text' : detailColor}>
        {Number(day.date.slice(-2))}
      </AppText>
      <AppText variant="secondary" color={detailColor}>
        {day.caption}
      </AppText>
    </Pressable>
  );
}

interface DateStripProps {
  readonly label: string;
  readonly days: readonly StripDay[];
  readonly selectedDate: string;
  readonly onSelect: (date: string) => void;
}

/** The days in a row, which opens scrolled to the selected one. */
export function DateStrip({ label, days, selectedDate, onSelect }: DateStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x - spacing.xl - (TILE_WIDTH + spacing.sm);
    // A long caption widens the first tile, which would leave it a few points off the margin.
    scrollRef.current?.scrollTo({ x: x < TILE_WIDTH ? 0 : x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map((day) => (
        <DayTile
          key={day.date}
          day={day}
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
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warningTint },
  pressed: { backgroundColor: colors.primaryTint },
  unavailable: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
