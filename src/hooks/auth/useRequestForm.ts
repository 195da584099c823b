import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@/src/api/errors';
import { useAppServices } from '@/src/hooks/useServices';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';

interface RequestFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  sendRequest: (values: Values) => Promise<void>;
}

interface RequestForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isSubmitting: boolean;
  /** The latest failure that belongs to no field, or null. */
  requestError: unknown;
  submitForm: () => void;
  clearErrors: () => void;
}

/** A form that submits to the server and shows the server's field errors beside their fields. */
export function useRequestForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { crashReporter } = useAppServices();
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const [requestError, setRequestError] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
      const fieldNames = Object.keys(values).filter((name) => name in fieldErrors);
      for (const name of fieldNames) {
        form.setError(name as Path<Values>, { message: fieldErrors[name]?.[0] });
      }
      if (fieldNames.length === 0) setRequestError(error);
    }
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setRequestError(null);
    void form.handleSubmit(submitValues)();
  }

  function clearErrors(): void {
    form.reset(form.getValues());
    setRequestError(null);
  }

  return { form, isSubmitting, requestError, submitForm, clearErrors };
}
