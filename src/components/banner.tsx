import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

interface BannerProps {
  readonly icon: LucideIcon;
  readonly message: string;
}

/** A warning across the screen, under its header. */
export function Banner({ icon: Icon, message }: BannerProps): ReactElement {
  return (
    <Row role="alert" aria-live="polite" style={styles.banner}>
      <Icon size={sizes.iconSmall} color={colors.warning} />
      <AppText variant="secondaryStrong" color="warning">
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningTint,
  },
});
