import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/app-text';
import { Sheet } from '../../../components/sheet';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useCaseTexts } from '../data/use-case-texts';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import { reasonTextSchema } from '../domain/reason';
import { CommandButton } from './command-button';
import { ReasonField } from './reason-field';

/** The actions that have a screen of their own. */
const ACTION_SCREENS = {
  accept: 'Acceptance',
  decline: 'Decline',
  request_price_change: 'PriceChange',
  finish: 'Completion',
} as const;

type Action = Schemas['ShopCaseAction'];
type ScreenAction = keyof typeof ACTION_SCREENS;

function hasScreen(action: Action): action is ScreenAction {
  return action in ACTION_SCREENS;
}

interface CommandTarget<Name extends Action = Exclude<Action, ScreenAction>> {
  readonly submissionId: string;
  readonly action: Name;
  readonly vehicle: Schemas['VehicleInput'] | undefined;
}

interface CommandSheetProps extends CommandTarget {
  readonly visible: boolean;
  readonly onClose: () => void;
}

function CommandSheet({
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

interface CommandSheetControls {
  readonly startAction: (target: CommandTarget<Action>) => void;
  /** Render it outside the content that a change of status removes. */
  readonly sheet: ReactElement | undefined;
}

/** Opens an action's screen or confirmation. A typed reason is kept until another action is opened. */
export function useCommandSheet(): CommandSheetControls {
  const navigation = useNavigation();
  const [target, setTarget] = useState<CommandTarget>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    startAction({ submissionId, action, vehicle }) {
      if (hasScreen(action)) {
        navigation.navigate(ACTION_SCREENS[action], { submissionId });
      } else {
        setTarget({ submissionId, action, vehicle });
        setIsVisible(true);
      }
    },
    sheet: target && (
      <CommandSheet
        key={`${target.submissionId} ${target.action}`}
        {...target}
        visible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
