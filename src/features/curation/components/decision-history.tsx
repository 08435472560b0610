import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { TimelineRow } from '../../cases/components/timeline-row';
import { isAdverseDecision } from '../domain/decision';

export function DecisionHistory({
  curatedShop: { decisions, shop },
}: {
  readonly curatedShop: Schemas['CuratedShop'];
}): ReactElement {
  const { t } = useTranslation('curation');
  const { formatDayMonthYear, formatTime } = useFormatter();

  function formatEntry(instant: string, curatorName?: string): string {
    const dateTime = `${formatDayMonthYear(instant)}, ${formatTime(instant)}`;
    return curatorName ? `${dateTime} · ${curatorName}` : dateTime;
  }

  return (
    <Section title={t('history.title')}>
      <Card>
        <Column role="list" gap="none">
          {decisions.map(({ kind, note, decidedAt, curatorName }, index) => (
            <TimelineRow
              key={decisions.length - index}
              mark={isAdverseDecision(kind) ? 'stopped' : 'done'}
              title={t(`history.kinds.${kind}`)}
              details={[formatEntry(decidedAt, curatorName), note].filter(Boolean)}
              isLast={false}
            />
          ))}
          <TimelineRow
            isLast
            mark="done"
            title={t('history.applied')}
            details={[formatEntry(shop.createdAt)]}
          />
        </Column>
      </Card>
    </Section>
  );
}
