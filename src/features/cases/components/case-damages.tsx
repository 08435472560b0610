import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { convertZoneToArea } from '../../damage/domain/area';
import { getSeverityName } from '../../damage/domain/damage';
import type { CaseProps } from './case-props';

/** Returns a function that gives a text such as "Dent · Moderate". */
export function useDamageLabel(): (damage: Schemas['Damage']) => string {
  const { t } = useTranslation('damage');
  return ({ damageType, severity }) =>
    `${t(`types.${damageType}`)} · ${t(`severities.${getSeverityName(severity)}`)}`;
}

export function CaseDamages({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation(['cases', 'damage']);
  const getDamageLabel = useDamageLabel();
  return (
    <Section title={t('damagesTitle')}>
      {repairCase.request.items.map((item) => {
        const areaName = t(`damage:areas.${convertZoneToArea(item)}`);
        return (
          <Card key={item.id} label={areaName}>
            <Column gap="none">
              <AppText variant="heading">{areaName}</AppText>
              {item.assessment && (
                <AppText variant="secondary">{getDamageLabel(item.assessment)}</AppText>
              )}
            </Column>
            <PhotoStrip photos={item.photos} />
            {item.assessment?.needsCheck && <Badge tone="warning" label={t('damage:needsCheck')} />}
            {item.note !== '' && <AppText>{item.note}</AppText>}
          </Card>
        );
      })}
    </Section>
  );
}
