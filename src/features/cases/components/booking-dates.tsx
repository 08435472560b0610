import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';

function LabelledDate({
  label,
  date,
}: {
  readonly label: string;
  readonly date: string;
}): ReactElement {
  return (
    <Column accessible gap="none" style={styles.date}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="bodyStrong">{date}</AppText>
    </Column>
  );
}

interface BookingDatesProps {
  readonly slotStart: string;
  readonly readyDate: string | undefined;
  /** An instant or epoch milliseconds. Absent once the booking can no longer be cancelled. */
  readonly cancellationDeadline: string | number | undefined;
}

export function BookingDates({
  slotStart,
  readyDate,
  cancellationDeadline,
}: BookingDatesProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatDate, formatDateTime } = useFormatter();
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <LabelledDate label={t('booking.dropOff')} date={formatDateTime(slotStart)} />
        {readyDate && <LabelledDate label={t('booking.ready')} date={formatDate(readyDate)} />}
      </Row>
      {cancellationDeadline !== undefined && (
        <Row accessible>
          <CircleCheck size={sizes.iconSmall} color={colors.success} />
          <AppText variant="secondaryStrong" color="success">
            {t('booking.changeDeadline', {
              dateTime: formatDateTime(cancellationDeadline).replaceAll(' ', '\u00A0'),
            })}
          </AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1 },
});
