import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { ReduceMotion, ZoomIn } from 'react-native-reanimated';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Column } from '../../../components/layout';
import type { Schemas } from '../../../core/api/types';
import type { RootStackParams } from '../../../core/navigation/routes';
import { useUser } from '../../../core/session/use-user';
import { colors, radii, spacing } from '../../../theme/tokens';

type Confirmation = NonNullable<RootStackParams['CaseDetail']['confirmation']>;

const MARK_SIZE = 56;

// The delay lets the screen's own transition finish.
const MARK_ANIMATION = ZoomIn.delay(300).springify().reduceMotion(ReduceMotion.System);

const RESULTING_STATUSES: Record<Confirmation, Schemas['RequestStatus']> = {
  sent: 'awaiting_repairer',
  booked: 'booked',
  moved: 'booked',
};

function ConfirmationMessage({
  confirmation,
}: {
  readonly confirmation: Confirmation;
}): ReactElement {
  const { t } = useTranslation('cases');
  const email = useUser()?.email;
  const title = t(`confirmations.${confirmation}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Card style={styles.card}>
      <Animated.View entering={MARK_ANIMATION} style={styles.mark}>
        <Check size={MARK_SIZE / 2} color={colors.textOnDark} strokeWidth={3} />
      </Animated.View>
      <Column gap="xs">
        <AppText variant="title" color="success" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="success" align="center">
          {t(`confirmations.${confirmation}.message`, { email })}
        </AppText>
      </Column>
    </Card>
  );
}

interface ConfirmationCardProps {
  readonly confirmation: Confirmation | undefined;
  readonly status: Schemas['RequestStatus'];
}

/** Confirms what the driver has just done. Renders nothing once the case has moved on. */
export function ConfirmationCard({
  confirmation,
  status,
}: ConfirmationCardProps): ReactElement | null {
  if (!confirmation || RESULTING_STATUSES[confirmation] !== status) {
    return null;
  }
  return <ConfirmationMessage confirmation={confirmation} />;
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xl,
    backgroundColor: colors.successTint,
    borderColor: colors.successTint,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
    borderRadius: radii.pill,
  },
});
