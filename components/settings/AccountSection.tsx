import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedErase } from '@/components/auth/useConfirmedErase';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSignOut } from '@/src/hooks/auth/useAccountMutations';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { requestConfirmation } from '@/src/store/dialogStore';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email, emailVerified } = useAccountProfile();
  const signOut = useSignOut();
  const confirmErase = useConfirmedErase();
  const isDeleted = useAuthStatus() === 'deleted';

  async function confirmSignOut(): Promise<void> {
    // A deleted account cannot sign in again, so its data would stay on the device unreachable.
    if (isDeleted) return confirmErase();
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: t('signOut.title'),
      message: t(emailVerified ? 'signOut.message' : 'signOut.unverifiedMessage'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ListSection title={t('sections.account')} footnote={t('signedInAs', { email })}>
      <ListRow
        icon="shield-checkmark"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="ban"
        tone="neutral"
        title={t('blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('signOut.action')}
        hasChevron={false}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title={t('deleteAccount.title')}
        hasChevron
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListSection>
  );
}
