import type { Clip } from '@/src/types/library';

export function ShareClipButton(_props: { clip: Clip }): null {
  return null;
}
