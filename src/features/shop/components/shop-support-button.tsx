import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/button';
import type { Schemas } from '../../../core/api/types';
import { SupportButton } from '../../account/components/support-button';
import { formatSiret } from '../domain/siret';

interface ShopSupportButtonProps extends Pick<ButtonProps, 'variant'> {
  readonly identity: Schemas['ShopIdentity'];
}

/** Starts an email whose subject lets a curator find the shop. */
export function ShopSupportButton({ identity, variant }: ShopSupportButtonProps): ReactElement {
  const { t } = useTranslation('shop');
  const siret = t('siretValue', { siret: formatSiret(identity.regNumber) });
  return <SupportButton compact variant={variant} subject={`${identity.businessName}, ${siret}`} />;
}
