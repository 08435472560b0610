import type { ReactElement } from 'react';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Column, Divider, Row } from '../../../components/layout';
import { useIsCompact } from '../../../components/use-is-compact';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { getCurrentTotalCents } from '../../cases/domain/prices';

/** The shop that accepted the request, and its price. */
export function AgreedShop({
  submission,
}: {
  readonly submission: Schemas['Submission'];
}): ReactElement {
  const { formatPrice } = useFormatter();
  const isCompact = useIsCompact();
  const { businessName, city } = submission.quote.repairer;
  return (
    <>
      <Row accessible gap="md">
        {!isCompact && <Avatar name={businessName} />}
        <Column gap="none" fill>
          <AppText variant="heading">{businessName}</AppText>
          <AppText variant="secondary">{city}</AppText>
        </Column>
        <AppText variant="display">{formatPrice(getCurrentTotalCents(submission))}</AppText>
      </Row>
      <Divider />
    </>
  );
}
