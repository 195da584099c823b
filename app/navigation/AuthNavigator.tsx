import type { ReactElement } from 'react';

import { PasswordResetScreen } from '@/app/auth/PasswordResetScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { RootStack } from '@/app/navigation/RootStack';

export function AuthNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </RootStack.Navigator>
  );
}
