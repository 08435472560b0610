import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export interface FieldProps<Values extends FieldValues, Output> extends ReturnKeyProps {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
}

/** Makes the keyboard's return key call `focusNextField`, and keeps the keyboard open. */
export function createNextKeyProps(focusNextField: () => void): ReturnKeyProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
