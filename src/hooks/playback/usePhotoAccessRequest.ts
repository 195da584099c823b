import { useMutation } from '@tanstack/react-query';

import { useAppServices } from '@/src/hooks/useServices';

/** Returns the function that widens photo access in the way that the current level allows. */
export function usePhotoAccessRequest(onAnswered: () => void): () => void {
  const { device } = useAppServices();
  const { mutate } = useMutation({
    mutationFn: async () => {
      const access = await device.photoLibrary.getAccess();
      if (access === 'undetermined') await device.photoLibrary.requestAccess();
      if (access === 'limited') await device.photoLibrary.changeLimitedSelection();
      if (access === 'denied') await device.openSystemSettings();
    },
    onSuccess: onAnswered,
  });
  return () => mutate();
}
