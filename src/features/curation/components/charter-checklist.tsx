import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/choice-row';
import { FieldError } from '../../../components/field-error';
import { Column } from '../../../components/layout';
import { toggleItem } from '../../../core/forms/toggle-item';
import { CHARTER_ICONS } from '../../shop/components/charter-icons';
import { CHARTER_ITEMS } from '../../shop/domain/charter';
import type { DecisionValues } from '../domain/decision';

export function CharterChecklist({
  control,
}: {
  readonly control: Control<DecisionValues>;
}): ReactElement {
  const { t } = useTranslation(['curation', 'shop']);
  const { field, fieldState } = useController({ control, name: 'checklist' });
  return (
    <Column gap="none">
      {CHARTER_ITEMS.map((item) => (
        <ChoiceRow
          key={item}
          role="checkbox"
          icon={CHARTER_ICONS[item]}
          label={t(`shop:charter.items.${item}.title`)}
          description={t(`shop:charter.items.${item}.description`)}
          checked={field.value.includes(item)}
          onPress={() => field.onChange(toggleItem(field.value, item))}
        />
      ))}
      {fieldState.invalid && <FieldError message={t('decision.checklistRequired')} />}
    </Column>
  );
}
