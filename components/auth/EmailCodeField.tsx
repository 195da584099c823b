import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '@/components/ui/CodeField';

interface EmailCodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onComplete: () => void;
}

export function EmailCodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: EmailCodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name });
  return (
    <CodeField
      label={t('code.label')}
      value={field.value}
      error={fieldState.error?.message}
      autoFocus
      onChangeText={field.onChange}
      onComplete={onComplete}
    />
  );
}
