/** A video on this device: a photo-library asset, or an app-owned copy in `FileStorage`. */
export type LocalVideo = { kind: 'asset'; assetId: string } | { kind: 'file'; path: string };

interface LocalVideoFields {
  localAssetId: string | null;
  localFilePath: string | null;
}

export function getLocalVideo(clip: LocalVideoFields): LocalVideo | null {
  if (clip.localFilePath !== null) return { kind: 'file', path: clip.localFilePath };
  if (clip.localAssetId !== null) return { kind: 'asset', assetId: clip.localAssetId };
  return null;
}
