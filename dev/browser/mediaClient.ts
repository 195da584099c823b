import { PHOTO_LIBRARY_URL } from '@/dev/browser/previewSettings';
import type { MediaCatalog, MediaFile } from '@/dev/photo-library-server/mediaFile';

export async function fetchOrThrow(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`Request to ${new URL(url).pathname} failed: status=${response.status}`);
  }
  return response;
}

export function getOriginalUri(file: MediaFile): string {
  return `${PHOTO_LIBRARY_URL}/files/${file.id}/original`;
}

export function getPlaybackUri(file: MediaFile): string {
  return `${PHOTO_LIBRARY_URL}/files/${file.id}/playback`;
}

export function getFrameUri(file: MediaFile, timeSec: number): string {
  return `${PHOTO_LIBRARY_URL}/files/${file.id}/frame?timeSec=${timeSec.toFixed(3)}`;
}

export async function fetchCatalog(): Promise<MediaCatalog> {
  return (await fetchOrThrow(`${PHOTO_LIBRARY_URL}/catalog`)).json();
}

export async function storeMediaFile(file: File): Promise<MediaFile> {
  const query = new URLSearchParams({
    fileName: file.name,
    modifiedAtMs: String(file.lastModified),
  });
  const url = `${PHOTO_LIBRARY_URL}/files?${query}`;
  return (await fetchOrThrow(url, { method: 'POST', body: file })).json();
}

export async function readBytes(
  file: MediaFile,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset >= file.sizeBytes || byteCount === 0) return new Uint8Array();
  const headers = { Range: `bytes=${offset}-${offset + byteCount - 1}` };
  const response = await fetchOrThrow(getOriginalUri(file), { headers, cache: 'no-store' });
  return new Uint8Array(await response.arrayBuffer());
}
