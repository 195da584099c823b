import { useEffect } from 'react';

import { useHasLocalOnlyData } from '@/src/hooks/backup/useHasLocalOnlyData';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { usePreference } from '@/src/hooks/usePreference';
import { useAccountServices } from '@/src/hooks/useServices';
import { i18n } from '@/src/i18n';
import { requestConfirmation } from '@/src/store/dialogStore';

/** Asks once whether this device may upload, when backup is on and it first has data to send. */
export function UploadConsentHost(): null {
  const { preferencesStore } = useAccountServices();
  const [uploadConsent] = usePreference('uploadConsent');
  const isUndecided = useAccountProfile().backupEnabled && uploadConsent === 'undecided';
  const shouldAsk = useHasLocalOnlyData({ isEnabled: isUndecided });

  useEffect(() => {
    if (!shouldAsk) return;
    void requestConfirmation({
      title: i18n.t('backup:consent.title'),
      message: i18n.t('backup:consent.message'),
      icon: 'cloud-upload',
      confirmLabel: i18n.t('backup:consent.confirm'),
      cancelLabel: i18n.t('notNow'),
    }).then((isConfirmed) =>
      preferencesStore.setState({ uploadConsent: isConfirmed ? 'granted' : 'declined' }),
    );
  }, [shouldAsk, preferencesStore]);

  return null;
}
