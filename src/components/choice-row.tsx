import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { Column } from './layout';

interface ChoiceRowProps {
  readonly role: 'checkbox' | 'radio';
  readonly label: string;
  readonly description?: string;
  readonly icon?: LucideIcon;
  readonly checked: boolean;
  readonly onPress: () => void;
}

export function ChoiceRow({
  role,
  label,
  description,
  icon: Icon,
  checked,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {Icon && <Icon size={sizes.icon} color={colors.primary} />}
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{label}</AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </Column>
      <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
        {checked && <Check size={sizes.iconSmall} color={colors.textOnDark} strokeWidth={3} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: opacities.pressed },
  mark: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.borderStrong,
    borderWidth: 1.5,
    borderRadius: 7,
  },
  round: { borderRadius: radii.pill },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
