import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionClipList } from '@/components/collections/CollectionClipList';
import { CollectionNameSheet } from '@/components/collections/CollectionNameSheet';
import { RenameDeleteMenu } from '@/components/forms/RenameDeleteMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import {
  useCollection,
  useDeleteCollection,
  useUpdateCollection,
} from '@/src/hooks/collections/useCollections';
import type { RootScreenProps } from '@/src/types/navigation';

export function CollectionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CollectionDetail'>): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const { collectionId } = route.params;
  const { data: collection, isPending, isLoadingError, refetch } = useCollection(collectionId);
  const updateCollection = useUpdateCollection(collectionId);
  const deleteCollection = useDeleteCollection();

  const menu = collection && (
    <RenameDeleteMenu
      name={collection.name}
      deleteMessage={t(collection.shared ? 'deleteSharedMessage' : 'deleteMessage')}
      onDelete={() => deleteCollection.mutate(collectionId, { onSuccess: navigation.goBack })}
      renderRenameSheet={(onClose) => (
        <CollectionNameSheet
          title={t('renameCollection')}
          submitLabel={t('common:save')}
          initialName={collection.name}
          onSubmit={(name) => updateCollection.mutateAsync({ name })}
          onClose={onClose}
        />
      )}
    />
  );

  return (
    <Screen header={<NavigationHeader onBack={navigation.goBack} trailing={menu} />}>
      {isPending && <ListSkeleton />}
      {isLoadingError && <ErrorState onRetry={refetch} />}
      {collection === null && (
        <EmptyState
          icon="albums"
          tone="neutral"
          title={t('deleted')}
          message={t('deleteMessage')}
        />
      )}
      {collection && <CollectionClipList collection={collection} />}
    </Screen>
  );
}
