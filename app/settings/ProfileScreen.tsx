import { pick, pickBy } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { TrainingFields } from '@/components/auth/TrainingFields';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useProfileForm } from '@/src/hooks/auth/useProfileForm';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useAccountServices } from '@/src/hooks/useServices';
import { showToast } from '@/src/store/toastStore';
import type { RootScreenProps } from '@/src/types/navigation';
import type { ProfileValues } from '@/src/utils/accountSchemas';

export function ProfileScreen({ navigation }: RootScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { profile } = useAccountServices();
  const { control, formState, handleSubmit } = useProfileForm(
    pick(useAccountProfile(), ['displayName', 'styles', 'goals', 'units']),
  );
  const { dirtyFields, isDirty, isSubmitSuccessful } = formState;

  useDiscardGuard(isDirty && !isSubmitSuccessful);
  // Leaving waits for the render that turns off the discard prompt.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function saveProfile(values: ProfileValues): void {
    // Unedited fields are omitted, so that another device's edits to them survive.
    profile.updateProfile(pickBy(values, (_value, name) => Boolean(dirtyFields[name])));
    showToast({ title: t('profile.saved'), tone: 'success' });
  }

  return (
    <FormScreen
      header={<NavigationHeader title={t('profile.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!isDirty}
          onPress={() => void handleSubmit(saveProfile)()}
        />
      }
    >
      <DisplayNameField control={control} />
      <TrainingFields control={control} />
    </FormScreen>
  );
}
