import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';
import { useAppServices } from '@/src/hooks/useServices';

/** The first element of the key of every query that reads the photo library. */
export const PHOTO_LIBRARY_QUERY_KEY = 'photoLibrary';

/** While mounted, it also refetches every photo-library query when assets or access change. */
export function usePhotoAccess(): UseQueryResult<PhotoLibraryAccess> {
  const { photoLibrary } = useAppServices().device;
  const queryClient = useQueryClient();

  useEffect(
    () =>
      photoLibrary.subscribe(() => {
        void queryClient.invalidateQueries({ queryKey: [PHOTO_LIBRARY_QUERY_KEY] });
      }),
    [photoLibrary, queryClient],
  );

  return useQuery({
    queryKey: [PHOTO_LIBRARY_QUERY_KEY, 'access'],
    queryFn: () => photoLibrary.getAccess(),
    networkMode: 'always',
    gcTime: 0,
  });
}

/** Returns the action that can widen the current access: the prompt, the selection, or Settings. */
export function usePhotoAccessRequest(onAnswered?: () => void): () => void {
  const { device } = useAppServices();
  const { mutate } = useMutation({
    async mutationFn() {
      const access = await device.photoLibrary.getAccess();
      if (access === 'undetermined') await device.photoLibrary.requestAccess();
      if (access === 'limited') await device.photoLibrary.changeLimitedSelection();
      if (access === 'denied') await device.openSystemSettings();
    },
    onSuccess: onAnswered,
  });
  return () => mutate();
}
