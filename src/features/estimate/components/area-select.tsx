import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/select-field';
import { AREAS, type Area } from '../../damage/domain/area';

interface AreaSelectProps {
  readonly label: string;
  readonly value?: Area;
  readonly variant?: 'field' | 'title';
  readonly onChange: (area: Area) => void;
}

export function AreaSelect({ value, ...selectProps }: AreaSelectProps): ReactElement {
  const { t } = useTranslation('damage');
  const options = AREAS.map((area) => ({ value: area, label: t(`areas.${area}`) }));
  return <SelectField options={options} value={value} {...selectProps} />;
}
