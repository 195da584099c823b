import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { TextButton } from '@/components/ui/TextButton';
import { MIN_PASSWORD_LENGTH } from '@/src/utils/accountSchemas';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shows the length rule and lets a password manager suggest a password. */
  isNewPassword?: boolean;
  autoFocus?: boolean;
  onForgotPassword?: () => void;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  onForgotPassword,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...fieldProps}
      hint={isNewPassword ? t('passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      labelAccessory={
        onForgotPassword && (
          <TextButton label={t('forgotPassword')} textVariant="label" onPress={onForgotPassword} />
        )
      }
      secureTextEntry
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
