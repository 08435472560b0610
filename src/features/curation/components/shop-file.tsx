import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { formatPhone } from '../../../core/forms/phone';
import { useIsOnline } from '../../../core/query/use-is-online';
import { ContactButtons } from '../../account/components/contact-buttons';
import { RatesSummary } from '../../shop/components/rates-summary';
import { ShopSummaryCard } from '../../shop/components/shop-summary-card';
import { formatSiret } from '../../shop/domain/siret';
import { DecisionHistory } from './decision-history';
import { IdentitySheet } from './identity-sheet';

const PHOTOS_PER_ROW = 3;

/** Everything that a curator checks before a decision. */
export function ShopFile({
  curatedShop,
}: {
  readonly curatedShop: Schemas['CuratedShop'];
}): ReactElement {
  const { t } = useTranslation(['curation', 'shop']);
  const isOnline = useIsOnline();
  const [isEditingIdentity, setIsEditingIdentity] = useState(false);
  const { shop, ownerName, ownerEmail } = curatedShop;
  const details = [
    { label: t('shop:business.siret'), value: formatSiret(shop.regNumber) },
    { label: t('shop:business.phone'), value: formatPhone(shop.phone) },
    { label: t('file.owner'), value: ownerName },
    { label: t('file.ownerEmail'), value: ownerEmail },
  ];

  return (
    <>
      <ShopSummaryCard shop={shop} />
      <Section title={t('shop:sections.business.title')}>
        <Card>
          {details.map(({ label, value }) => (
            <Column key={label} gap="none">
              <AppText variant="secondary">{label}</AppText>
              <AppText variant="bodyStrong" selectable>
                {value}
              </AppText>
            </Column>
          ))}
          <ContactButtons
            phone={shop.phone}
            email={ownerEmail}
            emailSubject={t('file.emailSubject', { name: shop.businessName })}
          />
          <Button
            compact
            variant="ghost"
            icon={Pencil}
            label={t('file.editIdentity')}
            disabled={!isOnline}
            onPress={() => setIsEditingIdentity(true)}
          />
        </Card>
      </Section>
      {shop.photos.length > 0 && (
        <Section title={t('shop:sections.photos.title')}>
          <PhotoStrip photos={shop.photos.slice(0, PHOTOS_PER_ROW)} />
          <PhotoStrip photos={shop.photos.slice(PHOTOS_PER_ROW)} />
        </Section>
      )}
      <RatesSummary shop={shop} />
      <DecisionHistory curatedShop={curatedShop} />
      <IdentitySheet
        shop={shop}
        visible={isEditingIdentity}
        onClose={() => setIsEditingIdentity(false)}
      />
    </>
  );
}
