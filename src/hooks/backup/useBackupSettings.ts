import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { usePreference } from '@/src/hooks/usePreference';
import { useAccountServices } from '@/src/hooks/useServices';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';

interface BackupSettings {
  isEnabled: boolean;
  isWifiOnly: boolean;
  setEnabled(isEnabled: boolean): void;
  setWifiOnly(isWifiOnly: boolean): void;
}

export function useBackupSettings(): BackupSettings {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useNavigation();
  const { profile } = useAccountServices();
  const { backupEnabled, backupWifiOnly, emailVerified } = useAccountProfile();
  const [, setUploadConsent] = usePreference('uploadConsent');

  async function offerEmailVerification(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('verifyEmail.title'),
      message: t('verifyEmail.message'),
      icon: 'mail-unread',
      confirmLabel: t('verifyEmail.confirm'),
      cancelLabel: t('common:notNow'),
    });
    if (isConfirmed) navigation.navigate('EmailVerification');
  }

  function turnBackupOn(): void {
    setUploadConsent('granted');
    profile.updateProfile({ backupEnabled: true });
    if (!emailVerified) void offerEmailVerification();
  }

  function turnBackupOff(): void {
    profile.updateProfile({ backupEnabled: false });
    showToast({ title: t('turnedOff.title'), message: t('turnedOff.message') });
  }

  return {
    isEnabled: backupEnabled,
    isWifiOnly: backupWifiOnly,
    setEnabled: (isEnabled) => (isEnabled ? turnBackupOn() : turnBackupOff()),
    setWifiOnly: (isWifiOnly) => profile.updateProfile({ backupWifiOnly: isWifiOnly }),
  };
}
