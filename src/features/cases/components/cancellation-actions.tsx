import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useCancelRequest, useWithdrawSubmission } from '../data/case-mutations';
import { useOpenResults } from '../data/use-open-results';
import { useShopLinks } from '../data/use-shop-links';
import { isBookingLocked } from '../domain/case-actions';
import type { CaseProps } from './case-props';
import { ConfirmedActionButton } from './confirmed-action-button';

function LockedBooking({ contact }: { readonly contact: Schemas['ShopContact'] }): ReactElement {
  const { t } = useTranslation('cases');
  const { address, callShop, hasFailed } = useShopLinks(contact);
  return (
    <>
      <Button disabled variant="danger" label={t('cancelBooking.action')} onPress={() => {}} />
      <Notice
        message={hasFailed ? t('linkFailed', { address, phone: contact.phone }) : t('tooLate')}
      >
        <Button
          compact
          variant="secondary"
          icon={Phone}
          label={t('actions.callShop')}
          onPress={callShop}
        />
      </Notice>
    </>
  );
}

/** Withdraws from the repairer or cancels the case, as far as the server allows. */
export function CancellationActions({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { request, submission, shopContact, actions } = repairCase;
  const withdrawal = useWithdrawSubmission(request.id);
  const cancellation = useCancelRequest(request.id);
  const openResults = useOpenResults(request);
  const options = { returnObjects: true, name: submission.quote.repairer.businessName } as const;

  return (
    <>
      {actions.includes('withdraw') && (
        <ConfirmedActionButton
          variant="secondary"
          texts={t('withdraw', options)}
          mutation={withdrawal}
          input={undefined}
          onSuccess={openResults}
        />
      )}
      {actions.includes('cancel') && (
        <ConfirmedActionButton
          variant="danger"
          texts={t(request.status === 'booked' ? 'cancelBooking' : 'cancelRequest', options)}
          mutation={cancellation}
          input={undefined}
        />
      )}
      {isBookingLocked(repairCase) && shopContact && <LockedBooking contact={shopContact} />}
    </>
  );
}
