import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Sheet } from '../../../components/sheet';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useCaseTexts } from '../data/use-case-texts';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import type { ConfirmedAction } from '../domain/actions';
import { reasonTextSchema } from '../domain/reason';
import { CommandButton } from './command-button';
import { ReasonField } from './reason-field';

export interface CommandTarget<Action = ConfirmedAction> {
  readonly submissionId: string;
  readonly action: Action;
  readonly vehicle: Schemas['VehicleInput'] | undefined;
}

interface CommandSheetProps extends CommandTarget {
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function CommandSheet({
  submissionId,
  action,
  vehicle,
  visible,
  onClose,
}: CommandSheetProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { formatVehicle } = useCaseTexts();
  const sendCommand = useShopCaseCommand(submissionId);
  const needsReason = action === 'release' || action === 'cancel';
  const isDestructive = needsReason || action === 'no_show';
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: needsReason ? reasonTextSchema.min(1, 'required') : reasonTextSchema }),
    ),
    defaultValues: { reason: '' },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: (body) => sendCommand(needsReason ? { action, body } : { action }),
    onSuccess: onClose,
  });

  return (
    <Sheet visible={visible} title={t(`confirmations.${action}.title`)} onClose={onClose}>
      {vehicle && <AppText variant="bodyStrong">{formatVehicle(vehicle)}</AppText>}
      <AppText>{t(`confirmations.${action}.message`)}</AppText>
      {needsReason && (
        <ReasonField control={form.control} name="reason" label={t('reason.label')} />
      )}
      <CommandButton
        submissionId={submissionId}
        action={action}
        mutation={mutation}
        variant={isDestructive ? 'danger' : 'primary'}
        label={t(`confirmations.${action}.confirm`)}
        onClose={onClose}
      />
    </Sheet>
  );
}
