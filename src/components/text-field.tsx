import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../theme/tokens';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Column, Row } from './layout';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  /** Shows the label as the placeholder, for an optional field whose purpose is evident. */
  readonly inlineLabel?: boolean;
  readonly hint?: string;
  readonly error?: string;
  /** A unit or a button inside the field. */
  readonly trailing?: ReactNode;
  /** A fixed height, for a long multiline text. */
  readonly inputHeight?: number;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  inlineLabel = false,
  hint,
  error,
  trailing,
  inputHeight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!inlineLabel && (
        <AppText variant="secondaryStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={inlineLabel ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputHeight !== undefined && { height: inputHeight, maxHeight: inputHeight },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error && <FieldError message={error} />}
      {!error && hint && <AppText variant="secondary">{hint}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // A longer text scrolls inside the field, so that the field fits above the keyboard.
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
});
