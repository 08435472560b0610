import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useShopFormContext } from '../data/use-shop-form';
import { formatSiret } from '../domain/siret';
import { IdentityFields } from './identity-fields';
import { ShopSupportButton } from './shop-support-button';

function LockedIdentity(identity: Schemas['ShopIdentity']): ReactElement {
  const { businessName, regNumber } = identity;
  const { t } = useTranslation('shop');
  return (
    <>
      <Row gap="md">
        <IconTile icon={Lock} tone="neutral" />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{businessName}</AppText>
          <AppText variant="secondary">
            {t('siretValue', { siret: formatSiret(regNumber) })}
          </AppText>
        </Column>
      </Row>
      <AppText variant="secondary">{t('business.locked')}</AppText>
      <ShopSupportButton variant="secondary" identity={identity} />
      <Divider />
    </>
  );
}

export interface BusinessSectionProps {
  /** Shown read-only, instead of the name and SIRET fields. */
  readonly lockedIdentity?: Schemas['ShopIdentity'];
}

export function BusinessSection({ lockedIdentity }: BusinessSectionProps): ReactElement {
  const { t } = useTranslation('shop');
  const { control } = useShopFormContext();
  return (
    <Card>
      {lockedIdentity ? <LockedIdentity {...lockedIdentity} /> : <IdentityFields />}
      <FormTextField
        control={control}
        name="phone"
        label={t('business.phone')}
        hint={t('business.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        errorMessages={{ invalid: t('business.phoneInvalid') }}
      />
    </Card>
  );
}
