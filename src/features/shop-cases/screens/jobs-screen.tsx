import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { TabHeader } from '../../../components/header';
import { ListScreen } from '../../../components/list-screen';
import { SegmentedControl } from '../../../components/segmented-control';
import type { Schemas } from '../../../core/api/types';
import { isSameDay } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { CalendarButton } from '../../calendar/components/calendar-button';
import { InboxButton } from '../components/inbox-button';
import { JobCard } from '../components/job-card';
import { useCommandSheet } from '../components/use-command-sheet';
import { useShopCases } from '../data/shop-case-queries';
import { useCurrentTime } from '../data/use-current-time';
import { getPrimaryAction } from '../domain/actions';

const VIEWS = ['jobs', 'accepted', 'past'] as const;

export function JobsScreen(): ReactElement {
  const { t } = useTranslation(['shopCases', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const [view, setView] = useState<(typeof VIEWS)[number]>('jobs');
  const casesQuery = useShopCases(view);
  const { startAction, sheet } = useCommandSheet();

  function getJobSection({ status, slotStart }: Schemas['ShopCaseSummary']): string {
    if (status === 'in_repair' || !slotStart) {
      return t('jobs.inWorkshop');
    }
    return isSameDay(slotStart, nowMs)
      ? t('jobs.today', { date: formatter.formatDayMonth(slotStart) })
      : formatter.formatLongDate(slotStart);
  }

  function renderJob({ item }: ListRenderItemInfo<Schemas['ShopCaseSummary']>): ReactElement {
    const action = getPrimaryAction(item.actions);
    return (
      <JobCard
        summary={item}
        onPress={() => navigation.navigate('ShopCase', { submissionId: item.id })}
        action={
          action && (
            <Button
              compact
              variant="secondary"
              label={t(`actions.${action}`)}
              disabled={!isOnline}
              onPress={() => startAction({ submissionId: item.id, action, vehicle: item.vehicle })}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <ListScreen
        query={casesQuery}
        header={<TabHeader title={t('common:tabs.jobs')} action={<CalendarButton />} />}
        listHeader={
          <SegmentedControl
            label={t('jobs.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`jobs.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={renderJob}
        getSectionTitle={view === 'jobs' ? getJobSection : undefined}
        itemSkeleton={{ hasAvatar: true, hasFigure: true, lineCount: 1 }}
        empty={
          <EmptyState
            icon={Wrench}
            title={t(`jobs.empty.${view}.title`)}
            message={t(`jobs.empty.${view}.message`)}
          >
            <InboxButton />
          </EmptyState>
        }
      />
      {sheet}
    </>
  );
}
