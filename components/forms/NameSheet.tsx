import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { createNameSchema } from '@/src/utils/textSchemas';

export interface NameSheetProps {
  title: string;
  fieldLabel: string;
  placeholder: string;
  submitLabel: string;
  maxLength: number;
  initialName?: string;
  /** A rejection is shown under the field; otherwise the sheet closes. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
  /** Further controls, below the name. */
  children?: ReactNode;
}

/** Asks for the name of a tag or a collection. The sheet is open while it is mounted. */
export function NameSheet({
  title,
  fieldLabel,
  placeholder,
  submitLabel,
  maxLength,
  initialName = '',
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(maxLength) })),
    defaultValues: { name: initialName },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isOpen
      title={title}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={fieldLabel}
        placeholder={placeholder}
        characterLimit={maxLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {children}
    </Sheet>
  );
}
