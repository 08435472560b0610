import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';
import { isAfterDeadline } from '../../estimate/domain/details';
import { getCaseStage } from '../domain/case-status';
import { getCurrentTotalCents } from '../domain/prices';
import type { CaseProps } from './case-props';
import { STAGE_APPEARANCES } from './case-status-badge';
import { ShopShortcuts } from './shop-shortcuts';

/** Shows the case's status, with the main date or price of that status. */
export function CaseHero({ repairCase }: CaseProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDate, formatDateTime, formatPrice } = useFormatter();
  const { request, submission, booking, shopContact, actions } = repairCase;
  const stage = getCaseStage(request.status);
  const name = submission.quote.repairer.businessName;
  const price = formatPrice(getCurrentTotalCents(submission));

  const readyDate = booking && formatDate(booking.expectedReadyDate);
  const isOverdue =
    stage === 'in_repair' && isAfterDeadline(getCurrentDate(), booking?.expectedReadyDate);
  const StageIcon = STAGE_APPEARANCES[stage].icon;
  const headline = t(`headlines.${isOverdue ? 'overdue' : stage}`, {
    price,
    deadline: formatDateTime(submission.responseDeadline),
    dropOff: booking && formatDateTime(booking.slotStart),
    readyDate,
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
    return [`${name} · ${price}`, isOverdue ? t('overdueHint', { readyDate }) : undefined];
  }

  const hasShortcuts = stage === 'booked' || stage === 'in_repair' || stage === 'completed';
  return (
    <Card dark label={t('status')}>
      <Column gap="xs">
        <Row>
          <StageIcon size={sizes.iconSmall} color={colors.accent} />
          <AppText variant="overline" color="accent">
            {t(`stages.${stage}`)}
          </AppText>
        </Row>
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
      )}{' '}
    </Card>
  );
}
