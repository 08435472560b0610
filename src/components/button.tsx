import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, opacities, radii, sizes, spacing, type ColorName } from '../theme/tokens';
import { AppText } from './app-text';

interface Palette {
  readonly text: ColorName;
  readonly fill: ColorName;
  readonly pressed: ColorName;
  readonly border?: ColorName;
}

const PALETTES = {
  primary: { text: 'textOnDark', fill: 'primary', pressed: 'primaryPressed' },
  secondary: { text: 'primary', fill: 'surface', pressed: 'primaryTint', border: 'primary' },
  danger: { text: 'danger', fill: 'surface', pressed: 'dangerTint', border: 'danger' },
  ghost: { text: 'primary', fill: 'transparent', pressed: 'primaryTint' },
  onDark: { text: 'surfaceDark', fill: 'accent', pressed: 'accentPressed' },
  onDarkSecondary: { text: 'textOnDark', fill: 'surfaceDarkRaised', pressed: 'primaryPressed' },
} as const satisfies Record<string, Palette>;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof PALETTES;
  readonly icon?: LucideIcon;
  readonly compact?: boolean;
  readonly disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly loading?: boolean;
  /** Replaces `label` for screen readers where several buttons share a label. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  compact = false,
  disabled = false,
  loading = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const palette: Palette = PALETTES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        {
          backgroundColor: colors[pressed ? palette.pressed : palette.fill],
          borderColor: colors[palette.border ?? 'transparent'],
        },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[palette.text]} />}
      {!loading && Icon && (
        <Icon size={compact ? sizes.iconSmall : sizes.icon} color={colors[palette.text]} />
      )}
      <AppText variant={compact ? 'bodyStrong' : 'heading'} color={palette.text} align="center">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: 6 },
  disabled: { opacity: opacities.disabled },
});
