import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import type { Option } from './option';

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly disabled?: boolean;
  /** Sizes each segment by its label, where equal widths would break a long one. */
  readonly proportional?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  proportional = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, disabled && styles.disabled]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              proportional ? styles.proportional : styles.equal,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'textOnDark' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.primaryTint,
    borderRadius: radii.field,
  },
  disabled: { opacity: opacities.disabled },
  equal: { flex: 1 },
  proportional: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 2,
  },
  pressed: { backgroundColor: colors.accent },
  selected: { backgroundColor: colors.primary },
});
