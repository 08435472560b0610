import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';

interface HorizontalScrollProps {
  readonly children: ReactNode;
  readonly gap?: keyof typeof spacing;
}

/** A row that scrolls under the screen's margins, to its edges. */
export function HorizontalScroll({ children, gap = 'md' }: HorizontalScrollProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl },
});
