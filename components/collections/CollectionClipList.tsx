import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { CollectionClipRow } from '@/components/collections/CollectionClipRow';
import { CollectionHeader } from '@/components/collections/CollectionHeader';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import type { CollectionDetail } from '@/src/db/repositories/collectionSummaryRepository';
import { useUpdateCollection } from '@/src/hooks/collections/useCollections';
import { spacing } from '@/src/theme';

export function CollectionClipList({ collection }: { collection: CollectionDetail }): ReactElement {
  const { t } = useTranslation('collections');
  const navigation = useNavigation();
  const { id: collectionId, clipIds } = collection;
  const { mutate: updateCollection } = useUpdateCollection(collectionId);
  const [menuClipId, setMenuClipId] = useState<string | null>(null);
  // Activating on vertical movement only leaves the back swipe to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));

  function moveClip(fromIndex: number, toIndex: number): void {
    updateCollection({ clipOrder: reorderItems(clipIds, fromIndex, toIndex) });
  }

  function buildActions(clipId: string): SheetAction[] {
    const index = clipIds.indexOf(clipId);
    return compact<SheetAction | false>([
      index > 0 && {
        label: t('moveUp'),
        icon: 'arrow-up',
        onPress: () => moveClip(index, index - 1),
      },
      index < clipIds.length - 1 && {
        label: t('moveDown'),
        icon: 'arrow-down',
        onPress: () => moveClip(index, index + 1),
      },
      {
        label: t('removeClip'),
        icon: 'remove-circle',
        isDestructive: true,
        onPress: () => updateCollection({ removeClipIds: [clipId] }),
      },
    ]);
  }

  function playClip(initialClipId: string): void {
    navigation.navigate('Player', { source: { kind: 'collection', collectionId }, initialClipId });
  }

  return (
    <>
      <ReorderableList
        data={clipIds}
        keyExtractor={(clipId) => clipId}
        renderItem={({ item: clipId }) => (
          <CollectionClipRow
            clipId={clipId}
            actions={buildActions(clipId)}
            onPress={() => playClip(clipId)}
            onShowActions={() => setMenuClipId(clipId)}
          />
        )}
        panGesture={panGesture}
        onReorder={({ from, to }) => moveClip(from, to)}
        ListHeaderComponent={<CollectionHeader collection={collection} />}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="film"
            title={t('noClips.title')}
            message={t('noClips.message')}
          />
        }
        ListFooterComponent={
          clipIds.length > 1 ? <Footnote icon="reorder-three" text={t('reorderHint')} /> : null
        }
        ListFooterComponentStyle={styles.footer}
      />
      <ActionSheet
        title={t('moveOrRemove')}
        isOpen={menuClipId !== null}
        actions={menuClipId ? buildActions(menuClipId) : []}
        onClose={() => setMenuClipId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
