import type { Collection } from '@/src/types/library';

export function CollectionShareCard(_props: { collection: Collection }): null {
  return null;
}
