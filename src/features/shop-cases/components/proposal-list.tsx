import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Section } from '../../../components/section';
import type { Schemas } from '../../../core/api/types';
import { DamageFields } from './damage-fields';
import { PricedItemCard } from './priced-item-card';

type Proposal = Schemas['DamageProposal'];

interface ProposalListProps {
  readonly items: readonly Schemas['DamageItem'][];
  readonly proposals: readonly Proposal[];
  readonly onChange: (proposals: Proposal[]) => void;
}

/** Lets the repairer state the type and severity that they see in each item. */
export function ProposalList({ items, proposals, onChange }: ProposalListProps): ReactElement {
  const { t } = useTranslation('shopCases');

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
        return (
          proposal && (
            <PricedItemCard key={item.id} item={item} position={index + 1}>
              <DamageFields
                zone={item.zone}
                damage={proposal}
                onChange={(damage) => updateProposal(item.id, damage)}
              />
            </PricedItemCard>
          )
        );
      })}
    </Section>
  );
}
