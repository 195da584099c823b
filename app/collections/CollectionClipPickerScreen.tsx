import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipPicker } from '@/components/clips/ClipPicker';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirmDiscard';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useAddClipsToCollection } from '@/src/hooks/collections/useAddClipsToCollection';
import { useCreateCollection } from '@/src/hooks/collections/useCollections';
import { showToast } from '@/src/store/toastStore';
import type { Clip } from '@/src/types/library';
import type { RootScreenProps } from '@/src/types/navigation';

export function CollectionClipPickerScreen({
  navigation,
  route,
}: RootScreenProps<'CollectionClipPicker'>): ReactElement {
  const { t } = useTranslation('collections');
  const { target } = route.params;
  const collection = 'id' in target ? target : null;
  const memberClipIds = collection?.clipIds ?? [];
  const [clipIds, setClipIds] = useState<string[]>([]);
  const createCollection = useCreateCollection();
  const addClips = useAddClipsToCollection();
  const hasUnsavedChanges = !collection || clipIds.length > 0;

  function toggleClip({ id }: Clip): void {
    if (memberClipIds.includes(id)) showToast({ title: t('alreadyAdded') });
    else setClipIds((selectedIds) => xor(selectedIds, [id]));
  }

  function saveSelection(): void {
    if (collection) {
      addClips.mutate(
        { collection, clipIds },
        { onSuccess: (isAdded) => isAdded && navigation.goBack() },
      );
    } else {
      createCollection.mutate(
        { ...target, clipIds },
        { onSuccess: (collectionId) => navigation.replace('CollectionDetail', { collectionId }) },
      );
    }
  }

  async function closePicker(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) navigation.goBack();
  }

  useBackHandler(hasUnsavedChanges, closePicker);

  return (
    <Screen
      header={<NavigationHeader title={target.name} onClose={closePicker} />}
      footer={
        <Button
          label={t(collection ? 'addClipCount' : 'createWithClipCount', { count: clipIds.length })}
          isDisabled={clipIds.length === 0}
          isLoading={createCollection.isPending || addClips.isPending}
          onPress={saveSelection}
        />
      }
    >
      <ClipPicker selectedClipIds={[...memberClipIds, ...clipIds]} onToggleClip={toggleClip} />
    </Screen>
  );
}
