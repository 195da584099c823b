import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/PasswordField';
import { FormHeading } from '@/components/forms/FormHeading';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAppServices } from '@/src/hooks/useServices';
import type { RootScreenProps } from '@/src/types/navigation';
import { reauthenticationSchema } from '@/src/utils/accountSchemas';

export function ReauthenticationScreen({
  navigation,
}: RootScreenProps<'Reauthentication'>): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const { email } = useAccountProfile();
  const { form, isSubmitting, requestError, submitForm } = useRequestForm({
    schema: reauthenticationSchema,
    defaultValues: { password: '' },
    async sendRequest({ password }) {
      await auth.signIn({ email, password });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <FormScreen
      header={<NavigationHeader onClose={navigation.goBack} />}
      footer={<Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormHeading
        icon="lock-closed"
        title={t('expired.action')}
        message={t('expired.message', { email })}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        autoFocus
        onForgotPassword={() => navigation.navigate('PasswordReset', { email })}
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
    </FormScreen>
  );
}
