const DEFAULT_FILE_EXTENSION = '.mp4';
const DEFAULT_CONTENT_TYPE = 'video/mp4';

const CONTENT_TYPES_BY_EXTENSION = new Map([
  [DEFAULT_FILE_EXTENSION, DEFAULT_CONTENT_TYPE],
  ['.mov', 'video/quicktime'],
  ['.3gp', 'video/3gpp'],
  ['.webm', 'video/webm'],
  ['.mkv', 'video/x-matroska'],
  ['.avi', 'video/x-msvideo'],
  ['.mts', 'video/mp2t'],
  ['.ts', 'video/mp2t'],
]);

/** Returns the lower-case extension of `fileName` with its period, or `.mp4` when it has none. */
export function getVideoFileExtension(fileName: string): string {
  return /\.[a-z0-9]{2,4}$/.exec(fileName.toLowerCase())?.[0] ?? DEFAULT_FILE_EXTENSION;
}

export function getVideoContentType(fileName: string): string {
  return CONTENT_TYPES_BY_EXTENSION.get(getVideoFileExtension(fileName)) ?? DEFAULT_CONTENT_TYPE;
}
