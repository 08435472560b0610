import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';

interface Step {
  readonly current: number;
  readonly total: number;
}

function StepIndicator({ current, total }: Step): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('step', { current, total })}
      style={styles.steps}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.step, index < current && styles.reachedStep]} />
      ))}
    </Row>
  );
}

interface StackHeaderProps {
  readonly title: string;
  readonly step?: Step;
  /** An `IconButton`. */
  readonly action?: ReactNode;
  /** Replaces the return to the previous screen. */
  readonly onBack?: () => void;
}

/** The header of a screen that was opened from another. */
export function StackHeader({ title, step, action, onBack }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Row gap="none" style={styles.stackBar}>
        <IconButton
          icon={ChevronLeft}
          label={t('actions.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      {step && <StepIndicator {...step} />}
    </View>
  );
}

interface TabHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  readonly action?: ReactNode;
}

/** The header of a tab's own screen. */
export function TabHeader({ title, subtitle, leading, action }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.tabBar}>
      {leading}
      <Column gap="none" fill>
        {subtitle && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <AppText variant="display" role="heading">
          {title}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackBar: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  steps: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  reachedStep: { backgroundColor: colors.primary },
  tabBar: { minHeight: 60, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
