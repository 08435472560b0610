import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { useFormatter } from '../../../core/format/use-formatter';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { isAfterDeadline, normaliseDetails } from '../domain/details';
import { useDraft, useDraftStore } from '../store/draft-context';
import { DeadlineField, VehicleDetailsFields } from './details-fields';

/** `Peugeot 3008 · SUV · Needed by 29 Jan`, or an empty text without any detail. */
function useDetailsSummary(details: Schemas['RequestDetails']): string {
  const { t } = useTranslation(['estimate', 'damage']);
  const { formatDayMonth } = useFormatter();
  const { vehicleMake, vehicleModel, vehicleClass, completionDeadline } = normaliseDetails(details);
  return [
    [vehicleMake, vehicleModel].filter(Boolean).join(' '),
    vehicleClass && t(`damage:vehicleClasses.${vehicleClass}`),
    completionDeadline && t('details.neededBy', { date: formatDayMonth(completionDeadline) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The draft's optional vehicle and deadline. It starts collapsed, unless the deadline has passed. */
export function DetailsCard({ isLeaseReturn }: { readonly isLeaseReturn: boolean }): ReactElement {
  const { t } = useTranslation('estimate');
  const draftStore = useDraftStore();
  const details = useDraft()?.details ?? {};
  const summary = useDetailsSummary(details);
  const hasDeadlinePassed = isAfterDeadline(getCurrentDate(), details.completionDeadline);
  const [isExpanded, setIsExpanded] = useState(hasDeadlinePassed);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function updateDetails(changes: Schemas['RequestDetails']): void {
    draftStore.updateDetails(changes);
  }

  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <IconTile icon={isLeaseReturn ? CalendarClock : CarFront} />
        <Column gap="none" fill>
          <AppText variant="heading">{t('details.title')}</AppText>
          <AppText variant="secondary">
            {summary || t(isLeaseReturn ? 'details.leaseHint' : 'details.hint')}
          </AppText>
        </Column>
        <Chevron size={sizes.icon} color={colors.textSecondary} />
      </Pressable>
      {isExpanded && (
        <Column style={styles.fields}>
          <DeadlineField
            details={details}
            error={hasDeadlinePassed ? t('details.deadlinePassed') : undefined}
            onChange={updateDetails}
          />
          <Divider />
          <VehicleDetailsFields details={details} onChange={updateDetails} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  pressed: { backgroundColor: colors.primaryTint },
  fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
