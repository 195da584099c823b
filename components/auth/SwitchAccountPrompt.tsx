import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSignOut } from '@/src/hooks/auth/useAccountMutations';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';

/** Lets a new user notice a mistyped address before the account holds anything. */
export function SwitchAccountPrompt(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'onboarding.name' });
  const { email } = useAccountProfile();
  const signOut = useSignOut();
  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        {t('signedInAs', { email })}
      </Text>
      <TextButton
        label={t('switchAccount')}
        textVariant="label"
        onPress={() => signOut.mutate()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
