import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  readonly checked?: boolean;
  readonly icon?: LucideIcon;
  readonly disabled?: boolean;
  /** Replaces `label` for screen readers where the icon carries a part of the meaning. */
  readonly accessibilityLabel?: string;
  /** Marks the chip as holding a value, and ends it with a button that removes the value. */
  readonly removal?: { readonly label: string; readonly onPress: () => void };
}

function getTargetStyle({ pressed }: { readonly pressed: boolean }): StyleProp<ViewStyle> {
  return [styles.touchTarget, pressed && styles.pressed];
}

export function Chip({
  label,
  onPress,
  checked,
  icon,
  disabled,
  accessibilityLabel,
  removal,
}: ChipProps): ReactElement {
  const Icon = checked ? Check : icon;
  const isFilled = checked === true || removal !== undefined;
  const color = isFilled ? 'textOnDark' : 'text';
  return (
    <Row gap="none" align="stretch" style={disabled && styles.disabled}>
      <Pressable
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-label={accessibilityLabel}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onPress()}
        style={getTargetStyle}
      >
        <Row gap="xs" style={[styles.chip, isFilled && styles.filled, removal && styles.start]}>
          {Icon && <Icon size={sizes.iconSmall} color={colors[color]} />}
          <AppText variant="secondaryStrong" color={color}>
            {label}
          </AppText>
        </Row>
      </Pressable>
      {removal && (
        <Pressable
          role="button"
          aria-label={removal.label}
          disabled={disabled}
          onPress={() => removal.onPress()}
          style={getTargetStyle}
        >
          <Row justify="center" style={[styles.chip, styles.filled, styles.end]}>
            <X size={sizes.iconSmall} color={colors.textOnDark} />
          </Row>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  chip: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  start: { marginRight: 1, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  end: { width: sizes.touchTarget, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
