import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import { SegmentedControl } from '../../../components/segmented-control';
import type { Schemas } from '../../../core/api/types';
import { getSeverityName, SEVERITIES } from '../domain/damage';

interface SeverityPickerProps {
  readonly zone: Schemas['Zone'];
  readonly damage: Schemas['Damage'];
  readonly disabled?: boolean;
  readonly onChange: (damage: Schemas['Damage']) => void;
}

export function SeverityPicker({
  zone,
  damage,
  disabled,
  onChange,
}: SeverityPickerProps): ReactElement {
  const { t } = useTranslation('damage');
  // Any damage to a window is graded like broken glass.
  const hintType = zone === 'glass' ? 'broken_glass' : damage.damageType;
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('severity')}
        options={SEVERITIES.map((value) => ({
          value,
          label: t(`severities.${getSeverityName(value)}`),
        }))}
        value={damage.severity}
        disabled={disabled}
        onChange={(value) => onChange({ damageType: damage.damageType, severity: value })}
      />
      <AppText variant="secondary">
        {t(`severityHints.${hintType}.${getSeverityName(damage.severity)}`)}
      </AppText>
    </Column>
  );
}
