import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { RequestErrorBanner } from '@/components/forms/RequestErrorBanner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRequestForm } from '@/src/hooks/auth/useRequestForm';
import { useAppServices } from '@/src/hooks/useServices';
import { spacing } from '@/src/theme';
import { signInSchema, signUpSchema } from '@/src/utils/accountSchemas';

interface CredentialsFormProps {
  onForgotPassword: (email: string) => void;
}

/** Sign-in and sign-up share one form, so that switching between them keeps what was typed. */
export function CredentialsForm({ onForgotPassword }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { auth } = useAppServices();
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const isSignUp = mode === 'signUp';
  const { form, isSubmitting, requestError, submitForm, clearErrors } = useRequestForm({
    schema: isSignUp ? signUpSchema : signInSchema,
    defaultValues: { email: '', password: '' },
    sendRequest: (credentials) => auth[mode](credentials),
  });

  function switchMode(): void {
    clearErrors();
    setMode(isSignUp ? 'signIn' : 'signUp');
  }

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        isNewPassword={isSignUp}
        onForgotPassword={isSignUp ? undefined : () => onForgotPassword(form.getValues('email'))}
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={requestError} onRetry={submitForm} />
      <View style={styles.actions}>
        <Button label={t(`${mode}.submit`)} isLoading={isSubmitting} onPress={submitForm} />
        <View style={styles.modeSwitch}>
          <Text color="textMuted">{t(`${mode}.switchPrompt`)}</Text>
          <TextButton
            label={t(`${mode}.switchAction`)}
            isDisabled={isSubmitting}
            onPress={switchMode}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  modeSwitch: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
