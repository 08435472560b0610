import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/header';
import { PlaceholderScreen } from '../../../components/placeholder-screen';
import { SkeletonCard } from '../../../components/skeleton-card';
import type { ScreenProps } from '../../../core/navigation/routes';
import { TemplateForm } from '../components/template-form';
import { useCalendar } from '../data/calendar-queries';
import { WEEKDAYS } from '../domain/template';

const SKELETON = WEEKDAYS.map((weekday) => <SkeletonCard key={weekday} />);

export function WeeklyTemplateScreen({ navigation }: ScreenProps<'WeeklyTemplate'>): ReactElement {
  const { t } = useTranslation('calendar');
  const query = useCalendar();
  if (query.data) {
    // The Calendar screen lists the bookings that the new template conflicts with.
    return (
      <TemplateForm savedRanges={query.data.ranges} onSaved={() => navigation.popTo('Calendar')} />
    );
  }
  return (
    <PlaceholderScreen
      header={<StackHeader title={t('template.title')} />}
      query={query}
      skeleton={SKELETON}
    />
  );
}
