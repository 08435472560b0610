import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { Section } from '../../../components/section';
import { ValueRow } from '../../../components/value-row';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useDamageTexts } from '../../damage/data/use-damage-texts';
import { QuoteCard } from '../../quotes/components/quote-card';
import { useOpenResults } from '../data/use-open-results';
import { getPrimaryAction, listPendingProposals } from '../domain/case-actions';
import type { CaseProps } from './case-props';
import { EditItemsButton } from './edit-items-button';

function ProposalCard({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatAreas, formatDamage } = useDamageTexts();
  const proposals = listPendingProposals(repairCase);
  return (
    <Card highlighted label={t('proposal.title')}>
      <AppText variant="overline" role="heading">
        {t('proposal.title')}
      </AppText>
      {repairCase.request.items.map((item) => {
        const proposal = proposals.find(({ itemId }) => itemId === item.id);
        return (
          proposal && (
            <ValueRow key={item.id} label={formatAreas([item])} value={formatDamage(proposal)} />
          )
        );
      })}
      <AppText variant="secondary">{t('proposal.message')}</AppText>
    </Card>
  );
}

/** The actions of a declined or unassigned case, except the footer's primary action. */
export function RepairerOptions({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { request, nextQuote, actions } = repairCase;
  const openResults = useOpenResults(request);
  const primaryAction = getPrimaryAction(repairCase);
  const secondaryActions = actions.filter((action) => action !== primaryAction);

  return (
    <>
      {primaryAction === 'apply_proposals' && <ProposalCard repairCase={repairCase} />}
      {nextQuote && (
        <Section title={t('nextQuote.title')}>
          <QuoteCard
            quote={nextQuote}
            deadline={request.details.completionDeadline}
            highlighted={primaryAction === 'request_next_quote'}
            onPress={() =>
              navigation.navigate('RepairerDetail', {
                repairerId: nextQuote.repairer.id,
                estimate: { requestId: request.id, quote: nextQuote },
              })
            }
          />
        </Section>
      )}
      {request.status === 'declined' && !nextQuote && <Notice message={t('nextQuote.none')} />}
      {secondaryActions.includes('choose_repairer') && (
        <Button
          variant="secondary"
          label={t('actions.allResults')}
          disabled={!isOnline}
          onPress={openResults}
        />
      )}
      {secondaryActions.includes('edit_items') && (
        <EditItemsButton variant="secondary" request={request} />
      )}
    </>
  );
}
