import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Badge } from '../../../components/badge';
import { Row } from '../../../components/layout';
import { convertToCalendarDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes } from '../../../theme/tokens';
import { isAfterDeadline } from '../../estimate/domain/details';

interface NextDropOffProps {
  readonly slotStart: string | undefined;
  readonly deadline: string | undefined;
}

export function NextDropOff({ slotStart, deadline }: NextDropOffProps): ReactElement {
  const { t } = useTranslation('quotes');
  const { formatDate } = useFormatter();
  if (!slotStart) {
    return (
      <Row fill>
        <CalendarX size={sizes.iconSmall} color={colors.textSecondary} />
        <AppText variant="secondary">{t('dropOff.none')}</AppText>
      </Row>
    );
  }
  return (
    <Row fill wrap>
      <Row style={styles.date}>
        <CalendarCheck size={sizes.iconSmall} color={colors.textSecondary} />
        <AppText variant="secondary">
          {t('dropOff.next')} <AppText variant="secondaryStrong">{formatDate(slotStart)}</AppText>
        </AppText>
      </Row>
      {isAfterDeadline(convertToCalendarDate(slotStart), deadline) && (
        <Badge tone="warning" icon={ClockAlert} label={t('dropOff.afterDeadline')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
});
