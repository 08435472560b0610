import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { Notice } from '../../../components/notice';
import { Sheet } from '../../../components/sheet';
import { SubmitButton } from '../../../components/submit-button';
import { ValueRow } from '../../../components/value-row';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useFormMutation } from '../../../core/forms/use-form-mutation';
import { useCuratedShopCommands } from '../data/approval-queries';
import {
  createDecisionSchema,
  isAdverseDecision,
  MAX_NOTE_LENGTH,
  type CuratorDecision,
} from '../domain/decision';
import { CharterChecklist } from './charter-checklist';

const NOTE_HEIGHT = 92;

interface DecisionSheetProps {
  readonly curatedShop: Schemas['CuratedShop'];
  readonly kind: CuratorDecision;
  readonly visible: boolean;
  readonly onClose: () => void;
}

export function DecisionSheet({
  curatedShop,
  kind,
  visible,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation(['curation', 'common']);
  const { shop, allowedDecisions, openSubmissionCount, bookingCount } = curatedShop;
  const { sendDecision } = useCuratedShopCommands(shop.id);
  const form = useForm({
    resolver: zodResolver(createDecisionSchema(kind)),
    defaultValues: { note: '', checklist: [] },
  });
  const mutation = useFormMutation({
    form,
    mutationFn: ({ note, checklist }) =>
      sendDecision(kind === 'approve' ? { kind, checklist } : { kind, note }),
    onSuccess: onClose,
  });
  const isAdverse = isAdverseDecision(kind);
  const hasConflict =
    hasErrorCode(mutation.error, 'invalid_transition') && !allowedDecisions.includes(kind);

  return (
    <Sheet visible={visible} title={t(`decision.${kind}.title`)} onClose={onClose}>
      <AppText>{t(`decision.${kind}.message`, { name: shop.businessName })}</AppText>
      {kind === 'suspend' && (
        <Card>
          <ValueRow label={t('decision.declinedCount')} value={String(openSubmissionCount)} />
          <ValueRow label={t('decision.keptCount')} value={String(bookingCount)} />
        </Card>
      )}
      {kind === 'approve' ? (
        <CharterChecklist control={form.control} />
      ) : (
        <FormTextField
          multiline
          inputHeight={NOTE_HEIGHT}
          control={form.control}
          name="note"
          label={t(isAdverse ? 'decision.note' : 'decision.optionalNote')}
          hint={isAdverse ? t('decision.noteHint') : undefined}
          errorMessages={{
            required: t('decision.noteRequired'),
            too_long: t('decision.noteTooLong', { limit: MAX_NOTE_LENGTH }),
          }}
        />
      )}
      {hasConflict ? (
        <>
          <Notice tone="warning" message={t('decision.conflict')} />
          <Button label={t('decision.conflictAction')} onPress={onClose} />
        </>
      ) : (
        <SubmitButton
          variant={isAdverse ? 'danger' : 'primary'}
          label={t(`decision.${kind}.confirm`)}
          mutation={mutation}
        />
      )}
    </Sheet>
  );
}
