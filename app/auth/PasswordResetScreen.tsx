import { useState, type ReactElement } from 'react';

import { PasswordResetCodeStep } from '@/components/auth/PasswordResetCodeStep';
import { PasswordResetEmailStep } from '@/components/auth/PasswordResetEmailStep';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import type { RootScreenProps } from '@/src/types/navigation';

export function PasswordResetScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordReset'>): ReactElement {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const isSignedOut = useAuthStatus() === 'signedOut';

  function showCodeStep(requestedEmail: string): void {
    setEmail(requestedEmail);
    setIsCodeRequested(true);
  }

  function leaveScreen(): void {
    // For a signed-out user, signing in replaces this whole navigator.
    if (!isSignedOut) navigation.popToTop();
  }

  return isCodeRequested ? (
    <PasswordResetCodeStep
      email={email}
      onBack={() => setIsCodeRequested(false)}
      onComplete={leaveScreen}
    />
  ) : (
    <PasswordResetEmailStep
      initialEmail={email}
      onBack={navigation.goBack}
      onCodeRequested={showCodeStep}
    />
  );
}
