import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';

interface EmailFieldProps<Values extends FieldValues> extends Pick<
  TextInputProps,
  'autoFocus' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
