import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { ErrorNotice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useIsOnline } from '../../../core/query/use-is-online';
import { useAnswerPriceChange } from '../data/case-mutations';
import { ConfirmedActionButton } from './confirmed-action-button';

interface PriceChangeActionsProps {
  readonly change: Schemas['PriceChange'];
}

export function PriceChangeActions({ change }: PriceChangeActionsProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const isOnline = useIsOnline();
  const approval = useAnswerPriceChange(change.id);
  const refusal = useAnswerPriceChange(change.id);
  return (
    <>
      <ErrorNotice error={approval.error} />
      <Row wrap>
        <ConfirmedActionButton
          variant="secondary"
          style={styles.refusal}
          texts={t('priceChange.refuse', { returnObjects: true })}
          mutation={refusal}
          input={{ approved: false }}
        />
        <Button
          label={t('priceChange.approve', { amount: formatPrice(change.amountCents) })}
          style={styles.approval}
          disabled={!isOnline}
          loading={approval.isPending}
          onPress={() => approval.mutate({ approved: true })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { flexGrow: 1 },
  approval: { flexGrow: 3, flexShrink: 1 },
});
