import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  readonly checked?: boolean;
  readonly icon?: LucideIcon;
}

export function Chip({ label, onPress, checked, icon }: ChipProps): ReactElement {
  const Icon = checked ? Check : icon;
  const color = checked ? 'textOnDark' : 'text';
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <Row gap="xs" style={[styles.chip, checked && styles.checked]}>
        {Icon && <Icon size={sizes.iconSmall} color={colors[color]} />}
        <AppText variant="secondaryStrong" color={color}>
          {label}
        </AppText>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
