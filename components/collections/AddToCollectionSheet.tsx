export function AddToCollectionSheet(_props: { clipIds: string[]; isOpen: boolean; onClose: () => void; onAdded?: () => void }): null {
  return null;
}
