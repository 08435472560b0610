import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/select-field';
import type { Schemas } from '../../../core/api/types';
import { SeverityPicker } from '../../damage/components/severity-picker';
import { DAMAGE_TYPES } from '../../damage/domain/damage';

interface DamageFieldsProps {
  readonly zone: Schemas['Zone'];
  readonly damage: Schemas['Damage'];
  readonly onChange: (damage: Schemas['Damage']) => void;
}

export function DamageFields({ zone, damage, onChange }: DamageFieldsProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'damage']);
  return (
    <>
      <SelectField
        label={t('decline.damageType')}
        options={DAMAGE_TYPES.map((value) => ({ value, label: t(`damage:types.${value}`) }))}
        value={damage.damageType}
        onChange={(damageType) => onChange({ damageType, severity: damage.severity })}
      />
      <SeverityPicker zone={zone} damage={damage} onChange={onChange} />
    </>
  );
}
