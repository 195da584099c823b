import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeField } from '@/components/auth/EmailCodeField';
import { PasswordField } from '@/components/auth/PasswordField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormHeading } from '@/components/forms/FormHeading';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useAppServices } from '@/src/hooks/useServices';
import { requestPasswordReset } from '@/src/services/account/emailCodes';
import { showToast } from '@/src/store/toastStore';
import { passwordResetSchema } from '@/src/utils/accountSchemas';

interface PasswordResetCodeStepProps {
  email: string;
  onBack: () => void;
  onComplete: () => void;
}

export function PasswordResetCodeStep({
  email,
  onBack,
  onComplete,
}: PasswordResetCodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const { auth, publicApi } = useAppServices();
  const { form, isSubmitting, requestError, submitForm } = useRequestForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    async sendRequest(values) {
      await auth.confirmPasswordReset({ email, ...values });
      showToast({
        title: t('passwordReset.done'),
        message: t('passwordReset.doneMessage'),
        tone: 'success',
      });
      onComplete();
    },
  });
  useBackHandler(true, onBack);

  async function resendCode(): Promise<void> {
    await requestPasswordReset(publicApi, email);
    form.resetField('code');
  }

  return (
    <FormScreen
      header={<NavigationHeader onBack={onBack} />}
      footer={
        <Button label={t('passwordReset.submit')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormHeading
        icon="mail-unread"
        title={t('code.title')}
        message={t('passwordReset.codeMessage', { email })}
      />
      <EmailCodeField
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('passwordReset.newPassword')}
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
      <ResendCodeButton sendCode={resendCode} />
    </FormScreen>
  );
}
