import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, radii, spacing } from '../../../theme/tokens';
import { getCaseStage } from '../domain/case-status';
import { getCurrentTotalCents } from '../domain/prices';
import type { CaseProps } from './case-props';
import { ShopShortcuts } from './shop-shortcuts';

/** Shows the case's status, with the main date or price of that status. */
export function CaseHero({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDate, formatDateTime, formatPrice } = useFormatter();
  const { request, submission, booking, shopContact, actions } = repairCase;
  const stage = getCaseStage(request.status);
  const name = submission.quote.repairer.businessName;
  const price = formatPrice(getCurrentTotalCents(submission));

  const headline = t(`headlines.${stage}`, {
    price,
    deadline: formatDateTime(submission.responseDeadline),
    dropOff: booking && formatDateTime(booking.slotStart),
    readyDate: booking && formatDate(booking.expectedReadyDate),
    reason: t(`declineReasons.${submission.decline?.reason ?? 'other'}`),
  });

  function listDetails(): (string | undefined)[] {
    if (stage === 'unassigned') {
      return [t('unassignedHint')];
    }
    if (stage === 'declined') {
      const text = submission.decline?.text;
      return [name, text && t('quotedText', { text })];
    }
    if (stage === 'accepted') {
      return [name, t('repairDays', { count: submission.repairDays ?? 1 })];
    }
    return [`${name} · ${price}`];
  }

  const hasShortcuts = stage === 'booked' || stage === 'in_repair' || stage === 'completed';
  return (
    <Column role="group" aria-label={t('status')} style={styles.hero}>
      <Column gap="xs">
        <AppText variant="overline" color="accent">
          {t(`stages.${stage}`)}
        </AppText>
        <AppText variant="display" color="textOnDark" role="heading">
          {headline}
        </AppText>
        <AppText color="textOnDarkSecondary">{listDetails().filter(Boolean).join('\n')}</AppText>
      </Column>
      {hasShortcuts && shopContact && (
        <ShopShortcuts
          requestId={request.id}
          contact={shopContact}
          canMove={actions.includes('reschedule')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.lg, backgroundColor: colors.surfaceDark, borderRadius: radii.card },
});
