import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';
import { isAfterDeadline } from '../../estimate/domain/details';

interface DeadlineAdviceProps {
  /** The days that have a free slot, earliest first. */
  readonly freeDays: readonly Schemas['SlotDay'][];
  readonly selectedDay: Schemas['SlotDay'];
  readonly deadline: string;
}

/** Explains the calendar's marks, and warns when the selected day has one. */
export function DeadlineAdvice({
  freeDays,
  selectedDay,
  deadline,
}: DeadlineAdviceProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDate } = useFormatter();
  const timelyDays = freeDays.filter((day) => !isAfterDeadline(day.expectedReadyDate, deadline));
  const lastTimelyDay = timelyDays.at(-1);
  const values = { deadline: formatDate(deadline) };

  if (selectedDay.expectedReadyDate && !timelyDays.includes(selectedDay)) {
    return (
      <Notice
        tone="warning"
        title={t('deadline.lateTitle', { date: formatDate(selectedDay.expectedReadyDate) })}
        message={
          lastTimelyDay
            ? t('deadline.dropOffBy', { ...values, date: formatDate(lastTimelyDay.date) })
            : t('deadline.noTimelySlot', values)
        }
      />
    );
  }
  if (timelyDays.length === freeDays.length) {
    return <AppText variant="secondary">{t('deadline.allTimely', values)}</AppText>;
  }
  return (
    <Row>
      <ClockAlert size={sizes.iconSmall} color={colors.warning} />
      <AppText variant="secondary">{t('deadline.legend', values)}</AppText>
    </Row>
  );
}
