import type { ReactElement } from 'react';
import type { Schemas } from '../../../core/api/types';
import { BeforeAfterCard } from '../../cases/components/before-after-card';
import { CaseTimeline } from '../../cases/components/case-timeline';
import { PriceHistoryCard } from '../../cases/components/price-history-card';
import { ThreadPreview } from '../../messages/components/thread-preview';
import { ReviewCard } from '../../reviews/components/review-card';
import { useCaseTexts } from '../data/use-case-texts';
import { BookingCard } from './booking-card';
import { PriceCard } from './price-card';
import { RequestDetailsCard } from './request-details-card';
import { StatusCard } from './status-card';
import { SubmittedItemCard } from './submitted-item-card';

export function ShopCaseContent({
  shopCase,
}: {
  readonly shopCase: Schemas['ShopCase'];
}): ReactElement {
  const { formatDriver } = useCaseTexts();
  const { submission, items, customer, city, review, events } = shopCase;
  return (
    <>
      <StatusCard shopCase={shopCase} />
      {review && <ReviewCard review={review} />}
      <BeforeAfterCard items={items} afterPhotos={submission.afterPhotos} />
      <PriceHistoryCard submission={submission} changes={submission.priceChanges} />
      <BookingCard shopCase={shopCase} />
      <RequestDetailsCard shopCase={shopCase} />
      {items.map((item, index) => (
        <SubmittedItemCard
          key={item.id}
          item={item}
          position={index + 1}
          proposal={submission.decline?.proposals.find(({ itemId }) => itemId === item.id)}
        />
      ))}
      <PriceCard submission={submission} />
      <ThreadPreview submission={submission} title={formatDriver(customer?.name, city)} />
      <CaseTimeline events={events} viewer="repairer" />
    </>
  );
}
