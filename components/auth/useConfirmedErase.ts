import { useTranslation } from 'react-i18next';

import { useEraseAccountData } from '@/src/hooks/auth/useAccountMutations';
import { requestConfirmation } from '@/src/store/dialogStore';

/** Returns the action that offers to erase this device's copy of an account deleted elsewhere. */
export function useConfirmedErase(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const erasure = useEraseAccountData();
  return async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: t('deleted.confirmTitle'),
      message: t('deleted.confirmMessage'),
      confirmLabel: t('deleted.action'),
      cancelLabel: t('deleted.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate();
  };
}
