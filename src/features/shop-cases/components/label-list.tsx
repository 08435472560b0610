import Pencil from 'lucide-react-native/icons/pencil';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Chip } from '../../../components/chip';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { DamageFields } from './damage-fields';
import { PricedItemCard } from './priced-item-card';

type Damage = Schemas['Damage'];
type Label = Schemas['DamageProposal'];

interface LabelControlsProps {
  readonly zone: Schemas['Zone'];
  readonly pricedDamage: Damage;
  readonly label: Damage | undefined;
  readonly onChange: (label: Damage | undefined) => void;
}

function LabelControls({ zone, pricedDamage, label, onChange }: LabelControlsProps): ReactElement {
  const { t } = useTranslation('shopCases');
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isConfirmed = label !== undefined && !isCorrecting;

  function toggleConfirmation(): void {
    setIsCorrecting(false);
    onChange(isConfirmed ? undefined : pricedDamage);
  }

  function toggleCorrection(): void {
    setIsCorrecting(!isCorrecting);
    onChange(undefined);
  }

  return (
    <>
      <Row wrap>
        <Chip
          icon={ThumbsUp}
          label={t('completion.confirmLabel')}
          checked={isConfirmed}
          onPress={toggleConfirmation}
        />
        <Chip
          icon={Pencil}
          label={t('completion.correctLabel')}
          checked={isCorrecting}
          onPress={toggleCorrection}
        />
      </Row>
      {isCorrecting && (
        <DamageFields zone={zone} damage={label ?? pricedDamage} onChange={onChange} />
      )}
    </>
  );
}

interface LabelListProps {
  readonly items: readonly Schemas['DamageItem'][];
  readonly labels: readonly Label[];
  readonly onChange: (labels: Label[]) => void;
}

/** Lets the repairer confirm or correct each item. An item that is left alone gets no label. */
export function LabelList({ items, labels, onChange }: LabelListProps): ReactElement {
  const { t } = useTranslation('shopCases');

  function setLabel(itemId: string, damage: Damage | undefined): void {
    const otherLabels = labels.filter((label) => label.itemId !== itemId);
    onChange(
      damage
        ? [...otherLabels, { itemId, damageType: damage.damageType, severity: damage.severity }]
        : otherLabels,
    );
  }

  return (
    <Section title={t('completion.labels')}>
      <AppText variant="secondary">{t('completion.labelsHint')}</AppText>
      {items.map(
        (item, index) =>
          item.assessment && (
            <PricedItemCard key={item.id} item={item} position={index + 1}>
              <LabelControls
                zone={item.zone}
                pricedDamage={item.assessment}
                label={labels.find(({ itemId }) => itemId === item.id)}
                onChange={(damage) => setLabel(item.id, damage)}
              />
            </PricedItemCard>
          ),
      )}
    </Section>
  );
}
