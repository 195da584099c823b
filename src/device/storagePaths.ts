/** Emptied at every launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Holds every file of one account, so that deleting the account is one directory removal. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

/** The path depends on `timeSec` because image caches are keyed by URI. */
export function getThumbnailPath(userId: string, clipId: string, timeSec: number): string {
  return `${getAccountDirectory(userId)}/thumbnails/${clipId}-${Math.round(timeSec * 1000)}.jpg`;
}

export function getVideoCopyPath(userId: string, clipId: string, fileExtension: string): string {
  return `${getAccountDirectory(userId)}/videos/${clipId}${fileExtension}`;
}

export function getTemporaryPath(fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}
