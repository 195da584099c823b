import { useQueryClient } from '@tanstack/react-query';

import { useAccountServices } from '@/src/hooks/useServices';
import { createPlayUrlCache } from '@/src/services/playback/playUrlCache';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import type { Clip } from '@/src/types/library';
import { isClipCloudOnly } from '@/src/utils/clipStatus';

/** Returns the function that requests a cloud-only clip's signed URL before the Player opens. */
export function usePlayUrlPrefetch(): (clip: Clip) => void {
  const { api, crashReporter } = useAccountServices();
  const queryClient = useQueryClient();

  return (clip) => {
    if (!isClipCloudOnly(clip)) return;
    createPlayUrlCache(api, queryClient)
      .getUrl(clip.id)
      .catch((error: unknown) => reportUnexpectedError(crashReporter, error));
  };
}
