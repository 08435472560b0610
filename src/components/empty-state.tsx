import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { Illustration } from './illustration';
import { Column } from './layout';

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  /** Buttons that say what to do next. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <FadeInView style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm">
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.md },
});
