import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { IconLine } from '../../../components/icon-line';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { LatestReviews } from '../../reviews/components/latest-reviews';
import { OfferSummary } from './offer-summary';
import { SERVICE_ICONS } from './service-badge';

const COMMITMENTS = [
  { name: 'warranty', icon: ShieldCheck },
  { name: 'consent', icon: Handshake },
  { name: 'insurance', icon: Umbrella },
] as const;

/** The sections under the estimate: services, offers, the charter's commitments and reviews. */
export function RepairerProfile({
  repairer,
}: {
  readonly repairer: Schemas['Repairer'];
}): ReactElement {
  const { t } = useTranslation('repairers');
  const { summary, offers } = repairer;
  return (
    <>
      <Section title={t('servicesTitle')}>
        <Card>
          {summary.services.map((service) => (
            <IconLine
              key={service}
              icon={SERVICE_ICONS[service]}
              title={t(`services.${service}`)}
              description={t(`serviceHints.${service}`)}
            />
          ))}
        </Card>
      </Section>
      {offers.length > 0 && (
        <Section title={t('promotions')}>
          {offers.map((offer) => (
            <Card key={offer.id}>
              <OfferSummary offer={offer} description={offer.body} />
            </Card>
          ))}
        </Section>
      )}
      <Section title={t('commitments.title')}>
        <Card>
          {COMMITMENTS.map(({ name, icon }) => (
            <IconLine key={name} icon={icon} color="success" title={t(`commitments.${name}`)} />
          ))}
        </Card>
      </Section>
      {summary.ratingCount > 0 && <LatestReviews repairerId={summary.id} />}
    </>
  );
}
