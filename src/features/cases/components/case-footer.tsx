import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { ErrorNotice } from '../../../components/notice';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useApplyProposals } from '../data/case-mutations';
import { useOpenResults } from '../data/use-open-results';
import { listPendingProposals, type PrimaryAction } from '../domain/case-actions';
import { findPendingChange } from '../domain/prices';
import type { CaseProps } from './case-props';
import { EditItemsButton } from './edit-items-button';
import { PriceChangeActions } from './price-change-actions';
import { RequestRepairerAction } from './request-repairer-action';
import { ShareSummaryAction } from './share-summary-action';

interface CaseFooterProps extends CaseProps {
  readonly action: PrimaryAction;
}

export function CaseFooter({ repairCase, action }: CaseFooterProps): ReactElement | undefined {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { request, nextQuote } = repairCase;
  const requestId = request.id;
  const openResults = useOpenResults(repairCase.request);
  const applyProposals = useApplyProposals(requestId);

  switch (action) {
    case 'answer_price_change': {
      const change = findPendingChange(repairCase.submission);
      return change && <PriceChangeActions key={change.id} change={change} />;
    }
    case 'share_summary':
      return <ShareSummaryAction repairCase={repairCase} />;
    case 'book':
      return (
        <Button
          label={t('actions.chooseSlot')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('SlotPicker', { requestId })}
        />
      );
    case 'apply_proposals':
      return (
        <>
          <ErrorNotice error={applyProposals.error} />
          <Button
            label={t('proposal.apply')}
            disabled={!isOnline}
            loading={applyProposals.isPending}
            onPress={() =>
              applyProposals.mutate(listPendingProposals(repairCase), {
                // `openResults` would cache the request as it was before the corrections.
                onSuccess: () => navigation.navigate('Results', { requestId }),
              })
            }
          />
        </>
      );
    case 'request_next_quote':
      return nextQuote && <RequestRepairerAction requestId={requestId} quote={nextQuote} />;
    case 'choose_repairer':
      return <Button label={t('actions.allResults')} disabled={!isOnline} onPress={openResults} />;
    case 'edit_items':
      return <EditItemsButton request={request} />;
  }
}
