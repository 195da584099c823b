import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClipThumbnail } from '@/components/clips/ClipThumbnail';
import { Thumbnail } from '@/components/clips/Thumbnail';
import { NewCollectionSheet } from '@/components/collections/NewCollectionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Sheet } from '@/components/ui/Sheet';
import type { CollectionSummary } from '@/src/db/repositories/collectionSummaryRepository';
import { useAddClipsToCollection } from '@/src/hooks/collections/useAddClipsToCollection';
import { useCollections, useCreateCollection } from '@/src/hooks/collections/useCollections';
import { showToast } from '@/src/store/toastStore';
import type { Collection } from '@/src/types/library';

interface AddToCollectionSheetProps {
  clipIds: string[];
  isOpen: boolean;
  onClose: () => void;
  onAdded?: () => void;
}

export function AddToCollectionSheet({
  isOpen,
  ...props
}: AddToCollectionSheetProps): ReactElement | null {
  return isOpen ? <CollectionChooser {...props} /> : null;
}

function CollectionChooser({
  clipIds,
  onClose,
  onAdded,
}: Omit<AddToCollectionSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const { data: collections = [], status, refetch } = useCollections();
  const addClips = useAddClipsToCollection();
  const createCollection = useCreateCollection();
  const [isCreating, setIsCreating] = useState(false);

  function finishAddition({ name }: Pick<Collection, 'name'>): void {
    showToast({ title: t('addedTo', { name }), tone: 'success' });
    onClose();
    onAdded?.();
  }

  function renderRow(collection: CollectionSummary): ReactElement {
    const newClipIds = difference(clipIds, collection.clipIds);
    const [coverClip] = collection.coverClips;
    const isAlreadyAdded = newClipIds.length === 0;
    return (
      <ListRow
        key={collection.id}
        leading={
          coverClip ? (
            <ClipThumbnail clip={coverClip} style={styles.thumbnail} />
          ) : (
            <Thumbnail uri={null} style={styles.thumbnail} />
          )
        }
        title={collection.name}
        subtitle={
          isAlreadyAdded
            ? t('alreadyAdded')
            : t('common:clipCount', { count: collection.clipIds.length })
        }
        isDisabled={isAlreadyAdded || addClips.isPending}
        hasChevron={false}
        onPress={() =>
          addClips.mutate(
            { collection, clipIds: newClipIds },
            { onSuccess: (isAdded) => isAdded && finishAddition(collection) },
          )
        }
      />
    );
  }

  if (isCreating) {
    return (
      <NewCollectionSheet
        submitLabel={t('create')}
        onSubmit={async (fields) => {
          await createCollection.mutateAsync({ ...fields, clipIds });
          finishAddition(fields);
        }}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={t('addToCollection')}
      onClose={onClose}
      footer={
        <Button
          label={t('newCollection')}
          icon="add"
          variant="secondary"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {status === 'pending' && <ListSkeleton rowCount={2} />}
      {status === 'error' && <ErrorState isCompact onRetry={refetch} />}
      {status === 'success' && collections.length === 0 && (
        <EmptyState isCompact icon="albums" title={t('empty.title')} message={t('empty.message')} />
      )}
      {collections.length > 0 && <ListSection>{collections.map(renderRow)}</ListSection>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48 },
});
