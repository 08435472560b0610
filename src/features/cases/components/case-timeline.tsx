import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/card';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import type { CaseStep } from '../domain/case-status';
import { TimelineRow, type TimelineMark } from './timeline-row';

type CaseEvent = Schemas['CaseEvent'];

const STOPPING_KINDS: readonly CaseEvent['kind'][] = [
  'declined',
  'withdrawn',
  'released',
  'cancelled',
  'no_show',
  'expired',
  'price_change_refused',
  'price_change_withdrawn',
];

interface CaseTimelineProps {
  readonly events: readonly CaseEvent[];
  readonly viewer: 'driver' | 'repairer';
  /** The result of `listUpcomingSteps`. */
  readonly upcomingSteps?: readonly CaseStep[];
}

export function CaseTimeline({
  events,
  viewer,
  upcomingSteps = [],
}: CaseTimelineProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDateTime, formatPrice } = useFormatter();

  function getTitle({ kind, actor, totalCents = 0 }: CaseEvent): string {
    if (kind === 'submitted' || kind === 'withdrawn') {
      return t(`timeline.${kind}.${viewer}`);
    }
    if (kind === 'cancelled') {
      return t(`timeline.cancelled.${actor === viewer ? 'viewer' : actor}`);
    }
    return t(`timeline.${kind}`, { price: formatPrice(totalCents) });
  }

  function listDetails(event: CaseEvent): string[] {
    return [
      event.kind === 'submitted' && viewer === 'driver' && event.repairerName,
      event.declineReason && t(`declineReasons.${event.declineReason}`),
      event.slotStart && t('timeline.slot', { dateTime: formatDateTime(event.slotStart) }),
      event.text && t('quotedText', { text: event.text }),
    ].flatMap((detail) => detail || []);
  }

  function getMark({ kind }: CaseEvent, isLatest: boolean): TimelineMark {
    if (STOPPING_KINDS.includes(kind)) {
      return 'stopped';
    }
    return isLatest && upcomingSteps.length > 0 ? 'current' : 'done';
  }

  const rows = [
    ...events.map((event, index) => ({
      mark: getMark(event, index === events.length - 1),
      title: getTitle(event),
      details: listDetails(event),
      timestamp: formatDateTime(event.occurredAt),
    })),
    ...upcomingSteps.map((step) => ({ mark: 'upcoming' as const, title: t(`steps.${step}`) })),
  ];

  return (
    <Card label={t('timeline.title')}>
      <View role="list">
        {rows.map((row, index) => (
          <TimelineRow key={index} {...row} isLast={index === rows.length - 1} />
        ))}
      </View>
    </Card>
  );
}
