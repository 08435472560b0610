import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useCaseTexts } from '../data/use-case-texts';
import { CaseThumbnail } from './case-thumbnail';

interface PricedItemCardProps {
  readonly item: Schemas['DamageItem'];
  readonly position: number;
  /** The controls with which the repairer states the damage that they see. */
  readonly children: ReactNode;
}

export function PricedItemCard({ item, position, children }: PricedItemCardProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const { formatAreas, formatDamage } = useCaseTexts();
  return (
    <Card label={t('detail.item', { position })}>
      <Row gap="md">
        <CaseThumbnail photo={item.photos[0]} />
        <Column gap="none" fill>
          <AppText variant="heading">{formatAreas([item])}</AppText>
          {item.assessment && (
            <AppText variant="secondary">
              {t('decline.pricedAs', { damage: formatDamage(item.assessment) })}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
