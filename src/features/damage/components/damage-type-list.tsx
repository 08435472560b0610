import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { DAMAGE_TYPES } from '../domain/damage';

interface DamageTypeListProps {
  readonly value: Schemas['DamageType'] | undefined;
  readonly onChange: (damageType: Schemas['DamageType']) => void;
}

export function DamageTypeList({ value, onChange }: DamageTypeListProps): ReactElement {
  const { t } = useTranslation('damage');
  return (
    <Column gap="none" role="radiogroup">
      {DAMAGE_TYPES.map((damageType) => (
        <ChoiceRow
          key={damageType}
          role="radio"
          label={t(`types.${damageType}`)}
          description={t(`typeHints.${damageType}`)}
          checked={damageType === value}
          onPress={() => onChange(damageType)}
        />
      ))}
    </Column>
  );
}
