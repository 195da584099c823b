import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { StorageFullError } from '@/src/device/errors';
import { canReadAssets } from '@/src/device/photoLibrary';
import { useAccountServices } from '@/src/hooks/useServices';
import { saveToPhotos } from '@/src/services/backup/saveToPhotos';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { showToast } from '@/src/store/toastStore';
import type { Clip } from '@/src/types/library';
import { isClipCloudOnly } from '@/src/utils/clipStatus';

interface SaveToPhotos {
  /** True if the original is in the cloud or the app's storage, and linked to no asset. */
  canSave: boolean;
  isSaving: boolean;
  saveClip(): void;
}

/** Reports through toasts, and continues after the calling screen closes. */
export function useSaveToPhotos(
  clip: Pick<Clip, 'id' | 'cloudState' | 'localAvailability' | 'localFilePath'>,
): SaveToPhotos {
  const { t } = useTranslation(['backup', 'common']);
  const services = useAccountServices();
  const { device } = services;
  const mutationKey = ['saveToPhotos', clip.id];

  async function requestAccessAndSave(): Promise<void> {
    const hasAccess =
      canReadAssets(await device.photoLibrary.getAccess()) ||
      canReadAssets(await device.photoLibrary.requestAccess());
    if (!hasAccess) {
      const onPress = (): void => void device.openSystemSettings();
      const action = { label: t('common:openSettings'), onPress };
      return showToast({ title: t('save.accessRequired'), tone: 'error', action });
    }
    showToast({ title: t('save.started'), message: t('save.keepOpen') });
    await saveToPhotos(services, clip);
    showToast({ title: t('save.succeeded'), tone: 'success' });
  }

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: requestAccessAndSave,
    meta: { handlesError: true },
    onError(error) {
      const isStorageFull = error instanceof StorageFullError;
      const message = isStorageFull ? t('failure.device_storage_full') : getErrorMessage(error);
      showToast({ title: t('save.failed'), message, tone: 'error' });
    },
  });

  const isCloudOnly = isClipCloudOnly(clip);
  return {
    canSave: isCloudOnly || clip.localFilePath !== null,
    isSaving: useIsMutating({ mutationKey }) > 0,
    saveClip: () => mutate(),
  };
}
