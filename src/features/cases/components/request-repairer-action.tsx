import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { ErrorNotice, Notice } from '../../../components/notice';
import { hasErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { removeQuotes } from '../../quotes/data/quote-queries';
import { useSubmitRequest } from '../data/case-mutations';

interface RequestRepairerActionProps {
  readonly requestId: string;
  readonly quote: Schemas['Quote'];
  /** Receives the quote that replaces `quote` when the shop's price has changed. */
  readonly onQuoteChange?: (quote: Schemas['Quote']) => void;
}

/** The footer that sends a request to a repairer, then opens its case over the tabs. */
export function RequestRepairerAction({
  requestId,
  quote,
  onQuoteChange,
}: RequestRepairerActionProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate: submit, error, isPending, variables: sentQuoteId } = useSubmitRequest(requestId);
  const changedQuote = hasErrorCode(error, 'quote_changed') ? error.quote : undefined;
  // Leaving out a damage gives another quote, which an earlier refusal does not concern.
  const isErrorCurrent = quote.id === sentQuoteId || quote.id === changedQuote?.id;

  function openCase(): void {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'DriverTabs' },
        { name: 'CaseDetail', params: { requestId, confirmation: 'sent' } },
      ],
    });
  }

  function openCases(): void {
    navigation.reset({ index: 0, routes: [{ name: 'DriverTabs', params: { screen: 'Cases' } }] });
  }

  function handleError(submitError: Error): void {
    if (hasErrorCode(submitError, 'quote_changed', 'repairer_unavailable')) {
      removeQuotes(queryClient, requestId);
      if (submitError.quote) {
        onQuoteChange?.(submitError.quote);
      }
    }
  }

  // An earlier attempt can have succeeded although its response was lost.
  if (hasErrorCode(error, 'invalid_transition')) {
    return (
      <>
        <Notice tone="warning" message={t('submit.closed')} />
        <Button label={t('submit.openCases')} onPress={openCases} />
      </>
    );
  }
  return (
    <>
      {isErrorCurrent && changedQuote && (
        <Notice
          tone="warning"
          message={t('submit.priceChanged', { price: formatPrice(changedQuote.totalCents) })}
        />
      )}
      {!changedQuote && <ErrorNotice error={error} />}
      <AppText variant="secondary" align="center">
        {t('submit.hint')}
      </AppText>
      <Button
        label={t('submit.action')}
        disabled={!isOnline}
        loading={isPending}
        onPress={() => submit(quote.id, { onSuccess: openCase, onError: handleError })}
      />
    </>
  );
}
