import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Divider, Row } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { roundReplyTime } from '../domain/reply-time';

/** The approval, and the figures that the server gives once a shop has enough history. */
export function RepairerMetrics({
  repairer,
}: {
  readonly repairer: Schemas['Repairer'];
}): ReactElement {
  const { t } = useTranslation('repairers');
  const { formatPercent } = useFormatter();
  const { medianReplyMinutes, priceAdherenceRate } = repairer;
  const replyTime =
    medianReplyMinutes === undefined ? undefined : roundReplyTime(medianReplyMinutes);
  return (
    <>
      <Row wrap>
        <Badge tone="success" icon={ShieldCheck} label={t('charterApproved')} />
        {replyTime && (
          <Badge
            icon={Clock}
            label={t(`replyTime.${replyTime.unit}`, { value: replyTime.value })}
          />
        )}
      </Row>
      {priceAdherenceRate !== undefined && (
        <>
          <Divider />
          <Row accessible gap="md">
            <AppText variant="title" style={styles.rate}>
              {formatPercent(priceAdherenceRate * 100)}
            </AppText>
            <AppText variant="secondary">{t('priceAdherence')}</AppText>
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: { flexShrink: 0 },
});
