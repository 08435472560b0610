import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { getCurrentTotalCents } from '../../cases/domain/prices';
import { UnreadBadge } from '../../messages/components/unread-badge';
import { useCaseTexts } from '../data/use-case-texts';
import { CountdownBadge } from './countdown-badge';

export function StatusCard({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const { t } = useTranslation(['shopCases', 'damage', 'common']);
  const { formatDateTime, formatDistance, formatPrice } = useFormatter();
  const { explainStatus } = useCaseTexts();
  const { submission, booking, city } = shopCase;
  const { status, quote, responseDeadline, unreadMessageCount } = submission;
  const price = formatPrice(getCurrentTotalCents(submission));
  const reason = t(`damage:reasons.${shopCase.reason}`);
  const isAwaiting = status === 'awaiting';
  const dropOff = status === 'booked' && booking && formatDateTime(booking.slotStart);

  return (
    <Card dark>
      <Column gap="xs">
        <AppText variant="overline" color="accent" role="heading">
          {t(`statuses.${status}`)}
        </AppText>
        {dropOff ? (
          <AppText variant="display" color="textOnDark">
            {dropOff}
          </AppText>
        ) : (
          <Row wrap style={styles.price}>
            <AppText variant="figure" color="textOnDark">
              {price}
            </AppText>
            <AppText variant="secondary" color="textOnDarkSecondary">
              {t('common:inclTax')}
            </AppText>
          </Row>
        )}
        <AppText color="textOnDarkSecondary">
          {dropOff
            ? `${reason} · ${price} ${t('common:inclTax')}`
            : `${reason} · ${city} · ${formatDistance(quote.distanceKm)}`}
        </AppText>
      </Column>
      {!isAwaiting && !dropOff && (
        <AppText variant="bodyStrong" color="textOnDark" aria-live="polite">
          {explainStatus(shopCase)}
        </AppText>
      )}
      {(isAwaiting || unreadMessageCount > 0) && (
        <Row wrap>
          {isAwaiting && <CountdownBadge deadline={responseDeadline} />}
          <UnreadBadge count={unreadMessageCount} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
});
