import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';
import { useAppServices } from '@/src/hooks/useServices';

type IncompleteAccess = Exclude<PhotoLibraryAccess, 'full'>;

interface OnboardingPhotoAccess {
  access: IncompleteAccess;
  isRequesting: boolean;
  requestAccess: () => void;
  openSettings: () => void;
}

/** Calls `onFinish` once access is full or the user leaves for the system settings. */
export function useOnboardingPhotoAccess(onFinish: () => void): OnboardingPhotoAccess {
  const { device } = useAppServices();
  const [access, setAccess] = useState<IncompleteAccess>('undetermined');
  const accessRequest = useMutation({
    mutationFn: () => device.photoLibrary.requestAccess(),
    onSuccess: (result) => (result === 'full' ? onFinish() : setAccess(result)),
  });
  const settingsRequest = useMutation({
    // iOS terminates the app when its photo access changes, so the answers are saved first.
    onMutate: () => onFinish(),
    mutationFn: () => device.openSystemSettings(),
  });
  return {
    access,
    isRequesting: accessRequest.isPending,
    requestAccess: () => accessRequest.mutate(),
    openSettings: () => settingsRequest.mutate(),
  };
}
