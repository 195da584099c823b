import type { ReactElement } from 'react';

import { AddToCollectionSheet } from '@/components/collections/AddToCollectionSheet';
import { ClipMenuSheet } from '@/components/player/ClipMenuSheet';
import { ClipDetailsSheet } from '@/components/tags/ClipDetailsSheet';
import type { Clip } from '@/src/types/library';

export type PlayerSheetName = 'details' | 'collections' | 'menu';

interface PlayerSheetsProps {
  clip: Clip;
  openSheetName: PlayerSheetName | null;
  onClose: () => void;
  onClipRemoved?: () => void;
}

export function PlayerSheets({
  clip,
  openSheetName,
  onClose,
  onClipRemoved,
}: PlayerSheetsProps): ReactElement {
  return (
    <>
      <ClipDetailsSheet clip={clip} isOpen={openSheetName === 'details'} onClose={onClose} />
      <AddToCollectionSheet
        clipIds={[clip.id]}
        isOpen={openSheetName === 'collections'}
        onClose={onClose}
      />
      <ClipMenuSheet
        clip={clip}
        isOpen={openSheetName === 'menu'}
        onClose={onClose}
        onClipRemoved={onClipRemoved}
      />
    </>
  );
}
