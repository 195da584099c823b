import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionClipList } from '@/components/collections/CollectionClipList';
import { CollectionNameSheet } from '@/components/collections/CollectionNameSheet';
import { RenameDeleteMenu } from '@/components/forms/RenameDeleteMenu';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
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

  if (!collection) {
    return (
      <ScrollScreen header={<NavigationHeader onBack={navigation.goBack} />}>
        {isPending && <CardSkeletons heights={[80, 56, 66, 220]} />}
        {isLoadingError && <ErrorState onRetry={refetch} />}
        {collection === null && (
          <NotFoundState
            icon="albums"
            title={t('deleted')}
            message={t('deleteMessage')}
            onGoBack={navigation.goBack}
          />
        )}
      </ScrollScreen>
    );
  }

  const menu = (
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
      <CollectionClipList collection={collection} />
    </Screen>
  );
}
