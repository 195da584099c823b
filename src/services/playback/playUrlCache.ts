import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/src/api/client';

const URL_LIFETIME_MS = 60 * 60_000;
/** A URL this close to its expiry is replaced, so that it does not expire while a clip buffers. */
const EXPIRY_MARGIN_MS = 60_000;

export interface PlayUrl {
  url: string;
  expiresAtMs: number;
}

/** `revision` separates the URLs of different videos of one clip. */
export interface PlayUrlCache {
  getUrl(clipId: string, revision?: string): Promise<PlayUrl>;
  refreshUrl(clipId: string, revision?: string): Promise<PlayUrl>;
}

export function isExpired(expiresAtMs: number): boolean {
  return Date.now() >= expiresAtMs - EXPIRY_MARGIN_MS;
}

function getQueryKey(clipId: string, revision?: string): QueryKey {
  return ['playUrl', clipId, revision];
}

/** Reuses a signed URL until it expires, because the native video cache is keyed by the whole URL. */
export function createPlayUrlCache(api: ApiClient, queryClient: QueryClient): PlayUrlCache {
  async function fetchPlayUrl(clipId: string): Promise<PlayUrl> {
    const { url, expiresAt } = unwrapResponse(
      await api.GET('/clips/{id}/play-url', { params: { path: { id: clipId } } }),
    );
    return { url, expiresAtMs: Date.parse(expiresAt) };
  }

  function refreshUrl(clipId: string, revision?: string): Promise<PlayUrl> {
    return queryClient.fetchQuery({
      queryKey: getQueryKey(clipId, revision),
      queryFn: () => fetchPlayUrl(clipId),
      staleTime: 0,
      gcTime: URL_LIFETIME_MS,
      retry: false,
      networkMode: 'always',
    });
  }

  async function getUrl(clipId: string, revision?: string): Promise<PlayUrl> {
    const cachedUrl = queryClient.getQueryData<PlayUrl>(getQueryKey(clipId, revision));
    return cachedUrl && !isExpired(cachedUrl.expiresAtMs)
      ? cachedUrl
      : refreshUrl(clipId, revision);
  }

  return { getUrl, refreshUrl };
}
