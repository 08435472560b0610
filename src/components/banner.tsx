import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';

interface BannerProps {
  readonly icon: LucideIcon;
  readonly message: string;
}

/** A warning across the screen, under its header. */
export function Banner({ icon: Icon, message }: BannerProps): ReactElement {
  return (
    <FadeInView role="alert" aria-live="polite" style={styles.banner}>
      <Icon size={sizes.iconSmall} color={colors.warning} />
      <AppText variant="secondaryStrong" color="warning">
        {message}
      </AppText>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
