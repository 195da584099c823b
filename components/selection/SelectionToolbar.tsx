import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddToCollectionSheet } from '@/components/collections/AddToCollectionSheet';
import { SelectionAction } from '@/components/selection/SelectionAction';
import { SelectionTagSheet } from '@/components/selection/SelectionTagSheet';
import type { ClipSelection } from '@/components/selection/useClipSelection';
import { createStyles } from '@/components/ui/createStyles';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useRemoveClips } from '@/src/hooks/clips/useRemoveClips';
import { useSelectionSummary, useUpdateSelectedClips } from '@/src/hooks/clips/useSelectedClips';
import { showToast } from '@/src/store/toastStore';
import { radii, shadows, spacing } from '@/src/theme';
import type { ClipChanges } from '@/src/types/library';
import { formatSessionDate } from '@/src/utils/formatDate';

/** The bulk actions. Success ends the selection; after a failure it stays, for another attempt. */
export function SelectionToolbar({ selection }: { selection: ClipSelection }): ReactElement {
  const { clipIds, clearSelection } = selection;
  const count = clipIds.length;
  const { t } = useTranslation(['library', 'common']);
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'tags' | 'date' | 'collection' | null>(null);
  const { data: summary } = useSelectionSummary(clipIds);
  const { mutate: updateClips } = useUpdateSelectedClips(clipIds);
  const removeClips = useRemoveClips();
  const areAllFavorites = summary?.areAllFavorites ?? false;

  function applyChanges(changes: ClipChanges, toastTitle: string): void {
    updateClips(changes, {
      onSuccess() {
        showToast({ title: toastTitle, tone: 'success' });
        clearSelection();
      },
    });
  }

  function toggleFavorite(): void {
    applyChanges(
      { isFavorite: !areAllFavorites },
      t(areAllFavorites ? 'selection.unfavorited' : 'selection.favorited', { count }),
    );
  }

  function moveClips(sessionDate: string): void {
    applyChanges(
      { sessionDate, isDateEstimated: false },
      t('selection.moved', { count, date: formatSessionDate(sessionDate) }),
    );
  }

  async function removeSelectedClips(): Promise<void> {
    if (await removeClips(clipIds)) clearSelection();
  }

  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View role="toolbar" aria-label={t('selection.actions')} style={styles.toolbar}>
      <SelectionAction
        icon="pricetag-outline"
        label={t('selection.tag')}
        onPress={() => setOpenSheet('tags')}
      />
      <SelectionAction
        icon={areAllFavorites ? 'star' : 'star-outline'}
        label={t(areAllFavorites ? 'selection.unfavorite' : 'selection.favorite')}
        onPress={toggleFavorite}
      />
      <SelectionAction
        icon="calendar-outline"
        label={t('selection.move')}
        onPress={() => setOpenSheet('date')}
      />
      <SelectionAction
        icon="albums-outline"
        label={t('selection.collect')}
        onPress={() => setOpenSheet('collection')}
      />
      <SelectionAction
        icon="trash-outline"
        color="danger"
        label={t('selection.remove')}
        onPress={removeSelectedClips}
      />

      {openSheet === 'tags' && (
        <SelectionTagSheet
          clipCount={count}
          commonTagIds={summary?.commonTagIds ?? []}
          onSave={(changes) => applyChanges(changes, t('selection.tagged', { count }))}
          onClose={closeSheet}
        />
      )}
      <DatePickerSheet
        isOpen={openSheet === 'date'}
        title={t('selection.moveTitle')}
        subtitle={t('common:clipCount', { count })}
        value={null}
        onSelectDate={moveClips}
        onClose={closeSheet}
      />
      <AddToCollectionSheet
        isOpen={openSheet === 'collection'}
        clipIds={clipIds}
        onAdded={clearSelection}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
