import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { colors, radii, sizes, spacing, typography } from '../theme/tokens';
import { AppText } from './app-text';
import { Row } from './layout';
import type { Option } from './option';

interface SelectFieldProps<Value> {
  /** The accessible name, and the text shown while `value` is undefined. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  /** `title` has no frame, and serves as a card's heading. */
  readonly variant?: 'field' | 'title';
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
}: SelectFieldProps<Value>): ReactElement {
  const window = useWindowDimensions();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const textStyle = [styles.text, variant === 'title' ? styles.titleText : typography.bodyStrong];

  return (
    <Dropdown
      // The anchored mode misplaces its list on Android.
      mode="modal"
      accessibilityLabel={selectedLabel ? `${label}, ${selectedLabel}` : label}
      // The library writes an index into each item.
      data={options.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      value={value}
      placeholder={label}
      onChange={(option: Option<Value>) => onChange(option.value)}
      autoScroll={false}
      activeColor={colors.primaryTint}
      backgroundColor={colors.overlay}
      style={[styles.dropdown, variant === 'title' ? styles.title : styles.frame]}
      containerStyle={[
        styles.list,
        { width: window.width - 2 * spacing.xxxl, maxHeight: window.height * 0.8 },
      ]}
      selectedTextStyle={textStyle}
      placeholderStyle={textStyle}
      flatListProps={{ accessibilityLabel: label }}
      renderRightIcon={() => <ChevronDown size={sizes.icon} color={colors.text} />}
      renderItem={(option: Option<Value>, isSelected) => (
        <Row justify="space-between" style={styles.option}>
          <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</AppText>
          {isSelected && <Check size={sizes.icon} color={colors.primary} />}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  dropdown: { minHeight: sizes.touchTarget },
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: radii.field,
    paddingHorizontal: spacing.md,
  },
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  // A flex of -1 replaces the library's 1, so that the chevron follows the text.
  titleText: { ...typography.heading, flex: -1, marginRight: spacing.xs },
  // The library's touch target is as tall as its text.
  text: { color: colors.text, paddingVertical: spacing.md },
  list: { borderRadius: radii.card, borderWidth: 0, overflow: 'hidden' },
  option: { minHeight: sizes.touchTarget + spacing.xs, paddingHorizontal: spacing.xl },
});
