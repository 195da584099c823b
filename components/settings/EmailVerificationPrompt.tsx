import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';

export function EmailVerificationPrompt(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'verification' });
  const navigation = useNavigation();
  const { emailVerified } = useAccountProfile();
  const status = useAuthStatus();
  if (emailVerified || status !== 'signedIn') return null;
  return (
    <Banner
      icon="mail-unread"
      title={t('title')}
      message={t('prompt')}
      action={{ label: t('action'), onPress: () => navigation.navigate('EmailVerification') }}
    />
  );
}
