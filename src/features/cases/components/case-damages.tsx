import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import { Section } from '../../../components/section';
import { useDamageTexts } from '../../damage/data/use-damage-texts';
import { isOpenStatus } from '../domain/case-status';
import type { CaseProps } from './case-props';

export function CaseDamages({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation(['cases', 'damage']);
  const { formatAreas, formatDamage } = useDamageTexts();
  // An acceptance answers the check, and a closed case awaits none.
  const { status } = repairCase.request;
  const isCheckPending =
    isOpenStatus(status) && repairCase.submission.agreedTotalCents === undefined;

  return (
    <Section title={t('damagesTitle')}>
      {repairCase.request.items.map((item) => {
        const areaName = formatAreas([item]);
        return (
          <Card key={item.id} label={areaName}>
            <Column gap="none">
              <AppText variant="heading">{areaName}</AppText>
              {item.assessment && (
                <AppText variant="secondary">{formatDamage(item.assessment)}</AppText>
              )}
            </Column>
            <PhotoStrip photos={item.photos} />
            {isCheckPending && item.assessment?.needsCheck && (
              <Badge tone="warning" label={t('damage:needsCheck')} />
            )}
            {item.note !== '' && <AppText>{item.note}</AppText>}
          </Card>
        );
      })}
    </Section>
  );
}
