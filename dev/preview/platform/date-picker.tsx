import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../src/components/app-text';
import { IconButton } from '../../../src/components/icon-button';
import { Row } from '../../../src/components/layout';
import { Sheet } from '../../../src/components/sheet';
import { addDays } from '../../../src/core/format/calendar-date';
import { useFormatter } from '../../../src/core/format/use-formatter';
import type { DatePickerProps } from '../../../src/platform/platform';
import { colors, opacities, radii, sizes } from '../../../src/theme/tokens';

const GRID_DAY_COUNT = 42;

function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** Lists six weeks of dates, from the Monday on or before `monthStart`. */
function listGridDates(monthStart: string): string[] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + 6) % 7;
  return Array.from({ length: GRID_DAY_COUNT }, (_, index) =>
    addDays(monthStart, index - daysSinceMonday),
  );
}

function MonthGrid(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate = '9999-12-31', onSelect, onClose } = props;
  const { formatLongDate, formatMonthYear, formatWeekday } = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const previousMonthStart = getMonthStart(addDays(monthStart, -1));
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const dates = listGridDates(monthStart);

  function renderDay(date: string): ReactElement {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.cell} />;
    }
    const isDisabled = date < minimumDate || date > maximumDate;
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={formatLongDate(date)}
        disabled={isDisabled}
        onPress={() => {
          onSelect(date);
          onClose();
        }}
        style={[styles.cell, date === value && styles.selected, isDisabled && styles.disabled]}
      >
        <AppText variant="bodyStrong" color={date === value ? 'textOnDark' : 'text'}>
          {Number(date.slice(-2))}
        </AppText>
      </Pressable>
    );
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={formatMonthYear(previousMonthStart)}
          disabled={monthStart <= minimumDate}
          onPress={() => setMonthStart(previousMonthStart)}
        />
        <AppText variant="heading">{formatMonthYear(monthStart)}</AppText>
        <IconButton
          icon={ChevronRight}
          label={formatMonthYear(nextMonthStart)}
          disabled={nextMonthStart > maximumDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row gap="none" wrap>
        {dates.slice(0, 7).map((date) => (
          <View key={date} style={styles.cell}>
            <AppText variant="secondary">{formatWeekday(date)}</AppText>
          </View>
        ))}
      </Row>
      <Row gap="none" wrap>
        {dates.map(renderDay)}
      </Row>
    </>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <MonthGrid {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
});
