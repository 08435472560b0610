import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { ChoiceRow } from '../../../components/choice-row';
import { FieldError } from '../../../components/field-error';
import { Column } from '../../../components/layout';
import { PointRow } from '../../../components/point-row';
import { useShopFormContext } from '../data/use-shop-form';
import { CHARTER_ITEMS } from '../domain/charter';
import { CHARTER_ICONS } from './charter-icons';

export function CharterSection(): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <Card>
      {CHARTER_ITEMS.map((item) => (
        <PointRow
          key={item}
          icon={CHARTER_ICONS[item]}
          title={t(`charter.items.${item}.title`)}
          description={t(`charter.items.${item}.description`)}
        />
      ))}
    </Card>
  );
}

export function CharterCheckbox(): ReactElement {
  const { t } = useTranslation('shop');
  const { control } = useShopFormContext();
  const { field, fieldState } = useController({ control, name: 'charterAccepted' });
  return (
    <Column gap="none">
      <ChoiceRow
        role="checkbox"
        label={t('charter.accept')}
        checked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {fieldState.invalid && <FieldError message={t('charter.required')} />}
    </Column>
  );
}
