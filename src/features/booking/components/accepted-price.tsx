import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';
import type { CaseProps } from '../../cases/components/case-props';

/** The agreed price, with the estimate and the repairer's reason when the two differ. */
export function AcceptedPrice({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  const {
    quote,
    agreedTotalCents = quote.totalCents,
    repairDays = 1,
    adjustmentReason,
  } = repairCase.submission;
  const price = formatPrice(agreedTotalCents);
  return (
    <Notice
      tone="success"
      title={t('headlines.accepted', { price })}
      message={t('repairDays', { count: repairDays })}
    >
      {agreedTotalCents !== quote.totalCents && (
        <Column
          role="group"
          aria-label={t('adjustment.title')}
          gap="none"
          style={styles.adjustment}
        >
          <AppText variant="secondaryStrong">
            {t('adjustment.summary', { estimate: formatPrice(quote.totalCents), price })}
          </AppText>
          <AppText variant="secondary">{t('quotedText', { text: adjustmentReason })}</AppText>
        </Column>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  adjustment: { padding: spacing.md, backgroundColor: colors.surface, borderRadius: radii.small },
});
