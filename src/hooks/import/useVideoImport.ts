import { useMutation } from '@tanstack/react-query';

import type { VideoAsset } from '@/src/device/photoLibrary';
import { useAccountServices } from '@/src/hooks/useServices';

interface VideoImport {
  importFromPicker: () => void;
  importAssets: (assets: VideoAsset[]) => void;
}

/** Starts an import. `ImportProgressHost` shows its progress and result, on whichever screen. */
export function useVideoImport(): VideoImport {
  const { videoImport } = useAccountServices();
  const pickerImport = useMutation({ mutationFn: videoImport.importFromPicker });
  const assetImport = useMutation({ mutationFn: videoImport.importAssets });
  return {
    importFromPicker: () => pickerImport.mutate(),
    importAssets: (assets) => assetImport.mutate(assets),
  };
}
