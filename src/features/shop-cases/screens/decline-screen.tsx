import { zodResolver } from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { ChoiceRow } from '../../../components/choice-row';
import { DiscardGuard } from '../../../components/discard-guard';
import { StackHeader } from '../../../components/header';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import type { ScreenProps } from '../../../core/navigation/routes';
import { CaseSummary } from '../components/case-summary';
import { CommandButton } from '../components/command-button';
import { ProposalList } from '../components/proposal-list';
import { ReasonField } from '../components/reason-field';
import { ShopCaseLoader } from '../components/shop-case-loader';
import { useReturnToCase } from '../data/use-return-to-case';
import { useShopCaseCommand } from '../data/use-shop-case-command';
import { createDeclineSchema, createProposals, DECLINE_REASONS } from '../domain/decline';

const REASON_ICONS = {
  no_capacity: CalendarX,
  out_of_scope: Ban,
  photos_unusable: ImageOff,
  damage_underestimated: TrendingUp,
  other: Ellipsis,
};

function DeclineForm({ shopCase }: { readonly shopCase: Schemas['ShopCase'] }): ReactElement {
  const { submission, items } = shopCase;
  const { t } = useTranslation('shopCases');
  const returnToCase = useReturnToCase(submission.id);
  const sendCommand = useShopCaseCommand(submission.id);
  const form = useForm({
    resolver: zodResolver(createDeclineSchema(items)),
    defaultValues: { reason: null, text: '', proposals: createProposals(items) },
  });
  const reason = useController({
    control: form.control,
    name: 'reason',
    rules: { deps: ['text', 'proposals'] },
  });
  const proposals = useController({ control: form.control, name: 'proposals' });
  const mutation = useFormMutation({
    form,
    mutationFn: (body) => sendCommand({ action: 'decline', body }),
    onSuccess: returnToCase,
  });

  return (
    <Screen
      header={<StackHeader title={t('decline.title')} />}
      footer={
        <>
          {reason.fieldState.invalid && (
            <Notice tone="danger" message={t('decline.reasonRequired')} />
          )}
          {proposals.fieldState.invalid && (
            <Notice tone="danger" message={t('decline.proposalsRequired')} />
          )}
          <CommandButton
            submissionId={submission.id}
            action="decline"
            mutation={mutation}
            variant="danger"
            label={t('decline.submit')}
            onClose={returnToCase}
          />
        </>
      }
    >
      <CaseSummary shopCase={shopCase} />
      <Card>
        <AppText variant="heading" role="heading">
          {t('decline.question')}
        </AppText>
        <Column gap="none" role="radiogroup" aria-label={t('decline.question')}>
          {DECLINE_REASONS.map((value) => (
            <ChoiceRow
              key={value}
              role="radio"
              icon={REASON_ICONS[value]}
              label={t(`decline.reasons.${value}`)}
              checked={value === reason.field.value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </Column>
      </Card>
      {reason.field.value === 'damage_underestimated' && (
        <ProposalList
          items={items}
          proposals={proposals.field.value}
          onChange={proposals.field.onChange}
        />
      )}
      <Card>
        <ReasonField
          control={form.control}
          name="text"
          label={reason.field.value === 'other' ? t('reason.label') : t('decline.optionalText')}
        />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function DeclineScreen({ route }: ScreenProps<'Decline'>): ReactElement {
  const { t } = useTranslation('shopCases');
  return (
    <ShopCaseLoader submissionId={route.params.submissionId} title={t('decline.title')}>
      {(shopCase) => <DeclineForm shopCase={shopCase} />}
    </ShopCaseLoader>
  );
}
