import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { StackHeader } from '../../../components/header';
import { QueryState } from '../../../components/query-state';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { ConflictList } from '../components/conflict-list';
import { DaysOffSection } from '../components/days-off-section';
import { ScheduleSkeleton } from '../components/schedule-skeleton';
import { SlotSection } from '../components/slot-section';
import { useCalendar, useShopSlots } from '../data/calendar-queries';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation('calendar');
  const calendarQuery = useCalendar();
  const slotsQuery = useShopSlots();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const calendar = calendarQuery.data;
  const hasTemplate = Boolean(calendar?.ranges.length);
  const conflictCount = calendar?.conflicts.length ?? 0;

  // The conflicts are listed above the controls that cause them.
  useEffect(() => {
    if (conflictCount > 0) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [conflictCount]);

  // The form for days off opens below the screen's edge, and is laid out by the next frame.
  function scrollToEnd(): void {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  return (
    <Screen
      scrollRef={scrollRef}
      query={{
        dataUpdatedAt: slotsQuery.dataUpdatedAt,
        isRefetchError: calendarQuery.isRefetchError || slotsQuery.isRefetchError,
        refetch: () => Promise.all([calendarQuery.refetch(), slotsQuery.refetch()]),
      }}
      header={<StackHeader title={t('title')} />}
      footer={
        calendar && (
          <Button
            icon={Clock}
            label={t(hasTemplate ? 'editTemplate' : 'createTemplate')}
            onPress={() => navigation.navigate('WeeklyTemplate')}
          />
        )
      }
    >
      <QueryState query={calendarQuery} skeleton={<ScheduleSkeleton />}>
        {({ conflicts, daysOff }) => (
          <>
            <ConflictList conflicts={conflicts} />
            {hasTemplate ? (
              <QueryState inline query={slotsQuery} skeleton={<ScheduleSkeleton />}>
                {({ days }) => <SlotSection days={days} />}
              </QueryState>
            ) : (
              <EmptyState
                icon={CalendarDays}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
            {(hasTemplate || daysOff.length > 0) && (
              <DaysOffSection daysOff={daysOff} onFormOpen={scrollToEnd} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
