import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CollectionCard } from '@/components/collections/CollectionCard';
import { NewCollectionSheet } from '@/components/collections/NewCollectionSheet';
import { Button } from '@/components/ui/Button';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';
import { Screen } from '@/components/ui/Screen';
import { scrollContentStyle } from '@/components/ui/ScrollScreen';
import type { CollectionSummary } from '@/src/db/repositories/collectionSummaryRepository';
import { useCollections } from '@/src/hooks/collections/useCollections';
import { sizes, spacing } from '@/src/theme';
import type { TabScreenProps } from '@/src/types/navigation';

export function CollectionsScreen({ navigation }: TabScreenProps<'Collections'>): ReactElement {
  const { t } = useTranslation('collections');
  const { data: collections = [], status, refetch } = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  const listRef = useRef<FlashListRef<CollectionSummary>>(null);
  useScrollToTop(listRef);

  const newButton = (
    <Button
      label={t('new')}
      aria-label={t('newCollection')}
      icon="add"
      size="pill"
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <Screen header={<LargeTitleHeader title={t('title')} trailing={newButton} />}>
      {collections.length > 0 ? (
        <FlashList
          ref={listRef}
          data={collections}
          keyExtractor={(collection) => collection.id}
          renderItem={({ item }) => <CollectionCard collection={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView contentContainerStyle={scrollContentStyle}>
          {status === 'pending' && <CardSkeletons heights={[252, 208]} />}
          {status === 'error' && <ErrorState onRetry={refetch} />}
          {status === 'success' && (
            <EmptyState icon="albums" title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} icon="add" onPress={() => setIsCreating(true)} />
            </EmptyState>
          )}
        </ScrollView>
      )}
      {isCreating && (
        <NewCollectionSheet
          submitLabel={t('chooseClips')}
          onSubmit={(target) => navigation.navigate('CollectionClipPicker', { target })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
});
