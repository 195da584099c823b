import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { TileColumns } from '@/components/clips/TileColumns';
import { AssetDayHeader } from '@/components/import/AssetDayHeader';
import { AssetTile } from '@/components/import/AssetTile';
import type { AssetDay, ListedAsset } from '@/src/services/import/assetDays';
import { GRID_COLUMN_COUNT } from '@/src/utils/clipGridRows';

type GridRow =
  | { kind: 'header'; key: string; day: AssetDay }
  | { kind: 'tiles'; key: string; assets: ListedAsset[] };

function buildRows(days: AssetDay[]): GridRow[] {
  return days.flatMap((day): GridRow[] => [
    { kind: 'header', key: `${day.sessionDate}`, day },
    ...chunk(day.assets, GRID_COLUMN_COUNT).map((assets, index): GridRow => ({
      kind: 'tiles',
      key: `${day.sessionDate}/${index}`,
      assets,
    })),
  ]);
}

interface AssetGridProps {
  days: AssetDay[];
  selectedIds: ReadonlySet<string>;
  header: ReactElement | null;
  onSelect: (assetIds: string[], isSelected: boolean) => void;
  onEndReached: () => void;
}

export function AssetGrid({
  days,
  selectedIds,
  header,
  onSelect,
  onEndReached,
}: AssetGridProps): ReactElement {
  const rows = useMemo(() => buildRows(days), [days]);

  function renderTile(asset: ListedAsset | undefined): ReactElement | null {
    if (!asset) return null;
    const isSelected = !asset.isImported && selectedIds.has(asset.id);
    return <AssetTile asset={asset} isSelected={isSelected} onSelect={onSelect} />;
  }

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    return row.kind === 'header' ? (
      <AssetDayHeader day={row.day} selectedIds={selectedIds} onSelect={onSelect} />
    ) : (
      <TileColumns aspectRatio={1} renderCell={(index) => renderTile(row.assets[index])} />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
