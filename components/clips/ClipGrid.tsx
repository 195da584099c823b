import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { ClipTileRow, type TileOptions } from '@/components/clips/ClipTileRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { spacing } from '@/src/theme';
import type { ClipGridData, ClipGridRow, SessionHeaderRow } from '@/src/types/clipGrid';

export type ClipGridRef = FlashListRef<ClipGridRow>;

export interface ClipGridProps {
  ref?: Ref<ClipGridRef>;
  data: ClipGridData;
  tileOptions: TileOptions;
  emptyState: ReactElement;
  /** Space after the last row, for a control that floats over the grid. */
  bottomInset?: number;
  renderSessionHeader?: (row: SessionHeaderRow) => ReactElement;
  /** Called once the first rows are measured, from when `scrollToIndex` is accurate. */
  onLoad?: () => void;
}

/** A virtualized grid of clips, with its loading, error and empty states. */
export function ClipGrid({
  ref,
  data,
  tileOptions,
  emptyState,
  bottomInset = 0,
  renderSessionHeader,
  onLoad,
}: ClipGridProps): ReactElement {
  if (data.status === 'pending')
    return <ClipGridSkeleton hasHeader={renderSessionHeader !== undefined} />;
  if (data.status === 'error' || data.rows.length === 0) {
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.stateContent}
      >
        {data.status === 'error' ? <ErrorState onRetry={data.refetch} /> : emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={ref}
      data={data.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'tiles' ? (
          <ClipTileRow {...tileOptions} row={row} />
        ) : (
          (renderSessionHeader?.(row) ?? null)
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLoad={onLoad}
      onEndReached={data.loadMoreRows}
      onEndReachedThreshold={3}
      contentContainerStyle={{ paddingBottom: spacing.lg + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
});
