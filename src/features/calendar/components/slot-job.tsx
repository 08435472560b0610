import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { useCaseTexts } from '../../shop-cases/data/use-case-texts';

/** A booking in its slot, which opens its case. */
export function SlotJob({ job }: { readonly job: Schemas['ShopCaseSummary'] }): ReactElement {
  const navigation = useNavigation();
  const { formatDriver, formatVehicle } = useCaseTexts();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ShopCase', { submissionId: job.id })}
      style={({ pressed }) => [styles.job, pressed && styles.pressed]}
    >
      <Column gap="none" fill>
        <AppText variant="bodyStrong" color="textOnDark">
          {formatDriver(job.customerName, job.city)}
        </AppText>
        {job.vehicle && (
          <AppText variant="secondary" color="textOnDark">
            {formatVehicle(job.vehicle)}
          </AppText>
        )}
      </Column>
      <ChevronRight size={sizes.iconSmall} color={colors.textOnDark} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  job: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.primary,
    borderRadius: radii.field,
  },
  pressed: { backgroundColor: colors.primaryPressed },
});
