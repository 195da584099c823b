import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { SignInHeader } from '@/components/auth/SignInHeader';
import { FormScreen } from '@/components/ui/FormScreen';
import { spacing } from '@/src/theme';
import type { RootScreenProps } from '@/src/types/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  return (
    <FormScreen contentStyle={styles.content}>
      <SignInHeader />
      <CredentialsForm
        onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
