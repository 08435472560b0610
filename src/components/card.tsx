import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';

interface CardProps {
  readonly children: ReactNode;
  /** Makes the whole card one button, which screen readers name by its text. */
  readonly onPress?: () => void;
  /** Names the card as a group of controls. */
  readonly label?: string;
  readonly highlighted?: boolean;
  /** For the one card that leads a screen. Its content takes the colours named `OnDark`. */
  readonly dark?: boolean;
  /** Removes the padding, for a photo or list rows that reach the edges. */
  readonly flush?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  highlighted,
  dark,
  flush,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    highlighted && styles.highlighted,
    dark && styles.dark,
    flush && styles.flush,
    style,
  ];
  if (!onPress) {
    return (
      <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  highlighted: { borderColor: colors.primary, borderWidth: 2, padding: spacing.lg - 1 },
  dark: { backgroundColor: colors.surfaceDark, borderColor: colors.surfaceDark },
  flush: { padding: 0, gap: 0, overflow: 'hidden' },
  pressed: { backgroundColor: colors.primaryTint },
});
