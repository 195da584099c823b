import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeField } from '@/components/auth/EmailCodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormHeading } from '@/components/forms/FormHeading';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';
import {
  confirmEmailVerification,
  requestEmailVerification,
} from '@/src/services/account/emailCodes';
import { showToast } from '@/src/store/toastStore';
import type { RootScreenProps } from '@/src/types/navigation';
import { emailVerificationSchema } from '@/src/utils/accountSchemas';

export function EmailVerificationScreen({
  navigation,
}: RootScreenProps<'EmailVerification'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const services = useAccountServices();
  const { email } = useAccountProfile();
  const { form, isSubmitting, requestError, submitForm } = useRequestForm({
    schema: emailVerificationSchema,
    defaultValues: { code: '' },
    async sendRequest({ code }) {
      await confirmEmailVerification(services, code);
      showToast({ title: t('verification.done'), tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const firstCodeRequest = useMutation({ mutationFn: sendCode });

  async function sendCode(): Promise<void> {
    await requestEmailVerification(services.api);
    form.reset();
  }

  const isCodeSent = firstCodeRequest.isSuccess;
  const footer = isCodeSent ? (
    <Button label={t('verification.action')} isLoading={isSubmitting} onPress={submitForm} />
  ) : (
    <Button
      label={t('auth:code.send')}
      isLoading={firstCodeRequest.isPending}
      onPress={() => firstCodeRequest.mutate()}
    />
  );
  return (
    <FormScreen header={<NavigationHeader onBack={navigation.goBack} />} footer={footer}>
      {isCodeSent ? (
        <>
          <FormHeading
            icon="mail-unread"
            title={t('auth:code.title')}
            message={t('verification.codeMessage', { email })}
          />
          <EmailCodeField control={form.control} name="code" onComplete={submitForm} />
          <RequestErrorBanner error={requestError} onRetry={submitForm} />
          <ResendCodeButton sendCode={sendCode} />
        </>
      ) : (
        <EmptyState
          icon="shield-checkmark"
          title={t('verification.title')}
          message={t('verification.message', { email })}
        />
      )}
    </FormScreen>
  );
}
