import type { Clip } from '@/src/types/library';

export function ClipDetailsSheet(_props: { clip: Clip; isOpen: boolean; onClose: () => void }): null {
  return null;
}
