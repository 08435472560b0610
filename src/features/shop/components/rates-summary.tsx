import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { ValueRow } from '../../../components/value-row';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { ServiceBadge } from '../../repairers/components/service-badge';
import { HOURLY_RATE_NAMES } from '../domain/rates';

interface RatesSummaryProps {
  readonly shop: Schemas['Shop'];
  /** A button under the rates. */
  readonly action?: ReactNode;
}

/** The rates and the services of `shop`, read-only. */
export function RatesSummary({ shop, action }: RatesSummaryProps): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice, formatPercent } = useFormatter();
  return (
    <>
      <Section title={t('rates.summaryTitle')}>
        <Card>
          {HOURLY_RATE_NAMES.map((name) => (
            <ValueRow
              key={name}
              label={t(`rates.names.${name}`)}
              value={t('rates.perHour', { amount: formatPrice(shop.rates[name]) })}
            />
          ))}
          <ValueRow
            label={t('rates.names.markupPct')}
            value={formatPercent(shop.rates.markupPct)}
          />
          {action}
        </Card>
      </Section>
      <Section title={t('sections.services.title')}>
        <Card>
          <Row wrap>
            {shop.services.map((service) => (
              <ServiceBadge key={service} service={service} />
            ))}
          </Row>
        </Card>
      </Section>
    </>
  );
}
