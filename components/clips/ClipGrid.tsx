import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { ClipTileRow, type TileOptions } from '@/components/clips/ClipTileRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { useCurrentSessionDate } from '@/src/hooks/clips/useCurrentSessionDate';
import { spacing } from '@/src/theme';
import type { ClipGridData, ClipGridRow, SessionHeaderRow } from '@/src/types/clipGrid';

/** Within this scroll offset, prepended rows come into view instead of staying above it. */
export const TOP_THRESHOLD = 40;

export type ClipGridRef = FlashListRef<ClipGridRow>;

export interface ClipGridProps {
  ref?: Ref<ClipGridRef>;
  data: ClipGridData;
  tileOptions: TileOptions;
  emptyState: ReactElement;
  /** Space after the last row, for a control that floats over the grid. */
  bottomInset?: number;
  renderSessionHeader?: (row: SessionHeaderRow) => ReactElement;
  /** The row to show first. Only the value at mount counts. */
  initialRowIndex?: number;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A virtualized grid of clips, with its loading, error and empty states. */
export function ClipGrid({
  ref,
  data,
  tileOptions,
  emptyState,
  bottomInset = 0,
  renderSessionHeader,
  initialRowIndex,
  onScroll,
}: ClipGridProps): ReactElement {
  const today = useCurrentSessionDate();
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
      // Memoized rows would otherwise keep the label "Today" on the next day.
      key={today}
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
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: TOP_THRESHOLD }}
      onScroll={onScroll}
      initialScrollIndex={initialRowIndex && Math.min(initialRowIndex, data.rows.length - 1)}
      onEndReached={data.loadMoreRows}
      onEndReachedThreshold={3}
      contentContainerStyle={{ paddingBottom: spacing.lg + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  stateContent: { flexGrow: 1 },
});
