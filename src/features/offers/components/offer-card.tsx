import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { formatDiscount } from '../../repairers/domain/format-discount';

interface OfferCardProps {
  readonly shopOffer: Schemas['ShopOffer'];
  readonly onEdit: () => void;
  readonly onEnd: () => void;
}

export function OfferCard({ shopOffer, onEdit, onEnd }: OfferCardProps): ReactElement {
  const { offer, status } = shopOffer;
  const { t } = useTranslation('offers');
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const hasEnded = status === 'ended';
  const dates = [offer.from, offer.to].map(formatter.formatDayMonthYear).join(' – ');

  return (
    <Card label={offer.title}>
      <Column gap="none">
        <Row wrap>
          <AppText variant="figure" color={hasEnded ? 'textSecondary' : 'success'}>
            {formatDiscount(offer, formatter)}
          </AppText>
          {offer.amountCents !== undefined && (
            <AppText variant="secondary">
              {t('amountBeforeTax', { amount: formatter.formatPrice(offer.amountCents) })}
            </AppText>
          )}
        </Row>
        <AppText variant="heading">{offer.title}</AppText>
        {offer.body !== '' && <AppText variant="secondary">{offer.body}</AppText>}
      </Column>
      <Badge
        tone={status === 'running' ? 'success' : 'neutral'}
        icon={CalendarDays}
        label={dates}
      />
      {!hasEnded && (
        <Row>
          <Button
            compact
            variant="secondary"
            icon={Pencil}
            label={t('edit')}
            style={styles.action}
            onPress={onEdit}
          />
          <Button
            compact
            variant="danger"
            label={t('end.open')}
            disabled={!isOnline}
            style={styles.action}
            onPress={onEnd}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
