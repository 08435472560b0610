import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, type ColorName } from '../theme/tokens';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && (color === 'textOnDark' ? styles.pressedOnDark : styles.pressed),
        disabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.primaryTint },
  pressedOnDark: { backgroundColor: colors.surfaceDarkRaised },
  disabled: { opacity: opacities.disabled },
});
