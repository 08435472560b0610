import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { Section } from '../../../components/section';
import { useUser } from '../../../core/session/use-user';
import { ClaimComparisonLink } from '../../insurance/components/claim-comparison-link';
import { ThreadPreview } from '../../messages/components/thread-preview';
import { QuoteLines } from '../../quotes/components/quote-breakdown';
import { ReviewCard } from '../../reviews/components/review-card';
import { ReviewForm } from '../../reviews/components/review-form';
import { getCaseStage, isOpenStatus, listUpcomingSteps } from '../domain/case-status';
import { getCurrentTotalCents } from '../domain/prices';
import { BeforeAfterCard } from './before-after-card';
import { BookingCard } from './booking-card';
import { CancellationActions } from './cancellation-actions';
import { CaseDamages } from './case-damages';
import { CaseHero } from './case-hero';
import type { CaseProps } from './case-props';
import { CaseTimeline } from './case-timeline';
import { ClosureCard } from './closure-card';
import { GuestNotice } from './guest-notice';
import { NotificationEmailCard } from './notification-email-card';
import { PriceAdjustmentCard } from './price-adjustment-card';
import { PriceChangeCard } from './price-change-card';
import { PriceHistoryCard } from './price-history-card';
import { RepairerOptions } from './repairer-options';

/** The body of Case detail: the status and what it asks of the driver, then the record. */
export function CaseContent({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation(['cases', 'reviews']);
  const isGuest = !useUser();
  const { request, submission, booking, review, events, actions } = repairCase;
  const { repairer } = submission.quote;
  const stage = getCaseStage(request.status);
  const latestEvent = events.at(-1);

  return (
    <>
      <CaseHero repairCase={repairCase} />
      <PriceChangeCard repairCase={repairCase} />
      <BeforeAfterCard items={request.items} afterPhotos={submission.afterPhotos} />
      {stage === 'accepted' && latestEvent?.kind === 'released' && (
        <Notice
          tone="warning"
          title={t('released.title')}
          message={t('released.message', { text: latestEvent.text })}
        />
      )}
      {stage === 'accepted' && <PriceAdjustmentCard repairCase={repairCase} />}
      {stage === 'awaiting_repairer' && isGuest && (
        <NotificationEmailCard repairCase={repairCase} />
      )}
      <RepairerOptions repairCase={repairCase} />
      {actions.includes('close') && <ClosureCard requestId={request.id} />}
      {actions.includes('review') && booking && (
        <ReviewForm bookingId={booking.id} repairerId={repairer.id} />
      )}
      {review && (
        <Section title={t('reviews:own')}>
          <ReviewCard review={review} />
        </Section>
      )}

      {stage === 'booked' && <BookingCard repairCase={repairCase} />}
      <PriceHistoryCard
        submission={submission}
        changes={submission.priceChanges.filter(({ status }) => status !== 'pending')}
      />
      <CaseTimeline
        events={events}
        viewer="driver"
        upcomingSteps={listUpcomingSteps(request.status)}
      />
      <ThreadPreview submission={submission} title={repairer.businessName} />
      {isGuest && isOpenStatus(request.status) && <GuestNotice expiresAt={request.expiresAt} />}
      {stage !== 'booked' && <BookingCard repairCase={repairCase} />}
      {stage !== 'unassigned' && (
        <Section title={t('quoteTitle', { name: repairer.businessName })}>
          <Card>
            <QuoteLines quote={submission.quote} />
          </Card>
          {stage !== 'accepted' && <PriceAdjustmentCard repairCase={repairCase} />}
          {isOpenStatus(request.status) && stage !== 'declined' && (
            <ClaimComparisonLink
              quote={submission.quote}
              repairCents={getCurrentTotalCents(submission)}
            />
          )}
        </Section>
      )}
      <CaseDamages repairCase={repairCase} />
      <CancellationActions repairCase={repairCase} />
    </>
  );
}
