import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlyCopyWarning } from '@/components/settings/OnlyCopyWarning';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DangerZone } from '@/components/ui/DangerZone';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/src/hooks/auth/useAccountMutations';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { RootScreenProps } from '@/src/types/navigation';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useAccountProfile();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [typedText, setTypedText] = useState('');
  const confirmationWord = t('deleteAccount.confirmationWord');
  const isConfirmed = typedText.trim().toUpperCase() === confirmationWord;

  return (
    <FormScreen
      header={<NavigationHeader title={t('deleteAccount.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="danger"
          label={t('deleteAccount.submit')}
          isDisabled={!isConfirmed || !isOnline}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          tone="neutral"
          title={t('common:offline')}
          message={t('deleteAccount.offline')}
        />
      )}
      <OnlyCopyWarning />
      <ListSection>
        <ListRow
          icon="trash"
          tone="rose"
          title={t('deleteAccount.removed.title')}
          subtitle={t('deleteAccount.removed.message')}
        />
        <ListRow
          icon="images"
          tone="success"
          title={t('deleteAccount.kept.title')}
          subtitle={t('deleteAccount.kept.message')}
        />
      </ListSection>
      <DangerZone
        title={t('deleteAccount.warningTitle')}
        message={t('deleteAccount.warningMessage', { email })}
      >
        <TextField
          label={t('common:field.typeToConfirm', { text: confirmationWord })}
          value={typedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setTypedText}
        />
      </DangerZone>
    </FormScreen>
  );
}
