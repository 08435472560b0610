import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { SelectField } from '../../../components/select-field';
import type { Schemas } from '../../../core/api/types';
import { SeverityPicker } from '../../damage/components/severity-picker';
import { DAMAGE_TYPES } from '../../damage/domain/damage';
import { useCaseTexts } from '../data/use-case-texts';
import { CaseThumbnail } from './case-thumbnail';

type Proposal = Schemas['DamageProposal'];

interface ProposalListProps {
  readonly items: readonly Schemas['DamageItem'][];
  readonly proposals: readonly Proposal[];
  readonly onChange: (proposals: Proposal[]) => void;
}

/** Lets the repairer state the type and severity that they see in each item. */
export function ProposalList({ items, proposals, onChange }: ProposalListProps): ReactElement {
  const { t } = useTranslation(['shopCases', 'damage']);
  const { formatAreas, formatDamage } = useCaseTexts();
  const typeOptions = DAMAGE_TYPES.map((value) => ({ value, label: t(`damage:types.${value}`) }));

  function updateProposal(itemId: string, changes: Partial<Proposal>): void {
    onChange(
      proposals.map((proposal) =>
        proposal.itemId === itemId ? { ...proposal, ...changes } : proposal,
      ),
    );
  }

  return (
    <Section title={t('decline.proposals')}>
      <AppText variant="secondary">{t('decline.proposalsHint')}</AppText>
      {items.map((item, index) => {
        const proposal = proposals.find(({ itemId }) => itemId === item.id);
        if (!proposal || !item.assessment) {
          return null;
        }
        return (
          <Card key={item.id} label={t('detail.item', { position: index + 1 })}>
            <Row gap="md">
              <CaseThumbnail photo={item.photos[0]} />
              <Column gap="none" fill>
                <AppText variant="heading">{formatAreas([item])}</AppText>
                <AppText variant="secondary">
                  {t('decline.pricedAs', { damage: formatDamage(item.assessment) })}
                </AppText>
              </Column>
            </Row>
            <SelectField
              label={t('decline.damageType')}
              options={typeOptions}
              value={proposal.damageType}
              onChange={(damageType) => updateProposal(item.id, { damageType })}
            />
            <SeverityPicker
              zone={item.zone}
              damage={proposal}
              onChange={(damage) => updateProposal(item.id, damage)}
            />
          </Card>
        );
      })}
    </Section>
  );
}
