import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { FormHeading } from '@/components/forms/FormHeading';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useAppServices } from '@/src/hooks/useServices';
import { requestPasswordReset } from '@/src/services/account/emailCodes';
import { passwordResetRequestSchema } from '@/src/utils/accountSchemas';

interface PasswordResetEmailStepProps {
  initialEmail: string;
  onBack: () => void;
  onCodeRequested: (email: string) => void;
}

export function PasswordResetEmailStep({
  initialEmail,
  onBack,
  onCodeRequested,
}: PasswordResetEmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { publicApi } = useAppServices();
  const { form, isSubmitting, requestError, submitForm } = useRequestForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email: initialEmail },
    async sendRequest({ email }) {
      await requestPasswordReset(publicApi, email);
      onCodeRequested(email);
    },
  });
  return (
    <FormScreen
      header={<NavigationHeader onBack={onBack} />}
      footer={<Button label={t('code.send')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormHeading
        icon="key"
        title={t('passwordReset.title')}
        message={t('passwordReset.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
    </FormScreen>
  );
}
