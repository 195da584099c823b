import type { Clip } from '@/src/types/library';

export function ClipSharingStatus(_props: { clip: Clip }): null {
  return null;
}
