import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../components/form-text-field';
import { IconButton } from '../../../components/icon-button';
import { spacing } from '../../../theme/tokens';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../domain/credentials';
import type { FieldProps } from './field-props';

interface PasswordFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Password managers fill in a `current` password, and suggest a `new` one. */
  readonly purpose: 'current' | 'new';
  readonly label?: string;
}

export function PasswordField<Values extends FieldValues, Output>({
  purpose,
  label,
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  const isNew = purpose === 'new';
  const lengths = { minimum: MIN_PASSWORD_LENGTH, maximum: MAX_PASSWORD_LENGTH };

  return (
    <FormTextField
      label={label ?? t('fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={`${purpose}-password`}
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      hint={isNew ? t('fields.passwordHint', lengths) : undefined}
      errorMessages={{
        too_short: t('fields.passwordTooShort', lengths),
        too_long: t('fields.passwordTooLong', lengths),
        invalid: isNew ? undefined : t('fields.passwordWrong'),
      }}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            color="textSecondary"
            label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.sm },
});
