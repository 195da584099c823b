import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '@/src/hooks/useServices';
import { getRemovalImpact, removeCloudCopies } from '@/src/services/backup/cloudCopies';
import { requestConfirmation } from '@/src/store/dialogStore';
import { showToast } from '@/src/store/toastStore';

/** States what the removal costs, and removes the copies if the user confirms. */
export function useRemoveCloudCopies(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('backup', { keyPrefix: 'removal' });
  const services = useAccountServices();

  return useMutation({
    async mutationFn() {
      const { cloudOnlyCount, sharedCount } = await getRemovalImpact(services);
      const isConfirmed = await requestConfirmation({
        title: t('confirmTitle'),
        message: `${t('cloudOnly', { count: cloudOnlyCount })} ${t('shared', { count: sharedCount })}`,
        icon: 'cloud-offline',
        confirmLabel: t('title'),
        isDestructive: true,
        requiredText: t('requiredText'),
      });
      if (!isConfirmed) return;
      await removeCloudCopies(services);
      showToast({ title: t('succeeded'), tone: 'success' });
    },
  });
}
