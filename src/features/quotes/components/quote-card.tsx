import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Avatar } from '../../../components/avatar';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Divider, Row } from '../../../components/layout';
import { Rating } from '../../../components/rating';
import { useIsCompact } from '../../../components/use-is-compact';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';
import { ServiceBadge } from '../../repairers/components/service-badge';
import { formatDiscount } from '../../repairers/domain/format-discount';
import { FILTER_SERVICES } from '../domain/search';
import { NextDropOff } from './next-drop-off';

interface QuoteCardProps {
  readonly quote: Schemas['Quote'];
  /** The date by which the driver needs the car back. */
  readonly deadline?: string;
  readonly highlighted?: boolean;
  readonly onPress: () => void;
}

export function QuoteCard({ quote, deadline, highlighted, onPress }: QuoteCardProps): ReactElement {
  const { t } = useTranslation(['quotes', 'common']);
  const formatter = useFormatter();
  // In a compact window, the avatar and the price would break the shop's name inside a word.
  const isCompact = useIsCompact();
  const { repairer, offer } = quote;
  const services = FILTER_SERVICES.filter((service) => repairer.services.includes(service));

  return (
    <Card highlighted={highlighted} onPress={onPress}>
      <Row align="flex-start">
        {!isCompact && <Avatar name={repairer.businessName} />}
        <Column gap="none" fill>
          <AppText variant="heading">{repairer.businessName}</AppText>
          <Row gap="xs" wrap>
            <Rating average={repairer.ratingAvg} count={repairer.ratingCount} />
            <AppText variant="secondary">· {formatter.formatDistance(quote.distanceKm)}</AppText>
          </Row>
        </Column>
        <Column gap="none" align="flex-end">
          <AppText variant="display">{formatter.formatPrice(quote.totalCents)}</AppText>
          <Row gap="xs">
            {offer && (
              <AppText variant="secondary" aria-hidden style={styles.formerPrice}>
                {formatter.formatPrice(quote.undiscountedTotalCents)}
              </AppText>
            )}
            <AppText variant="secondary">{t('common:inclTax')}</AppText>
          </Row>
        </Column>
      </Row>
      {(offer !== undefined || services.length > 0) && (
        <Row wrap>
          {offer && (
            <Badge
              tone="success"
              icon={Tag}
              label={t('offerBadge', { discount: formatDiscount(offer, formatter) })}
            />
          )}
          {services.map((service) => (
            <ServiceBadge key={service} service={service} />
          ))}
        </Row>
      )}
      <Divider />
      <Row>
        <NextDropOff slotStart={quote.nextSlotStart} deadline={deadline} />
        <ChevronRight size={sizes.icon} color={colors.text} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  formerPrice: { textDecorationLine: 'line-through' },
});
