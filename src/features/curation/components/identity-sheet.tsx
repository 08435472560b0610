import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/sheet';
import { SubmitButton } from '../../../components/submit-button';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { IdentityFields } from '../../shop/components/identity-fields';
import { identitySchema } from '../../shop/domain/shop-form';
import { formatSiret } from '../../shop/domain/siret';
import { useCuratedShopCommands } from '../data/approval-queries';

interface IdentitySheetProps {
  readonly shop: Schemas['Shop'];
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function IdentitySheet({ shop, visible, onClose }: IdentitySheetProps): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const { saveIdentity } = useCuratedShopCommands(shop.id);
  const form = useForm({
    resolver: zodResolver(identitySchema),
    values: { businessName: shop.businessName, regNumber: formatSiret(shop.regNumber) },
  });
  const mutation = useFormMutation({ form, mutationFn: saveIdentity, onSuccess: onClose });

  return (
    <Sheet visible={visible} title={t('file.identityTitle')} onClose={onClose}>
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <SubmitButton label={t('common:actions.save')} mutation={mutation} />
    </Sheet>
  );
}
