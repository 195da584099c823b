import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettingsCard } from '@/components/backup/BackupSettingsCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { EmailVerificationPrompt } from '@/components/settings/EmailVerificationPrompt';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen header={<LargeTitleHeader title={t('title')} />}>
      <ProfileCard />
      <EmailVerificationPrompt />
      <BackupSettingsCard />
      <PreferencesSection />
      <AccountSection />
      <Text variant="caption" color="textMuted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  );
}
