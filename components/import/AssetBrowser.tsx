import { difference } from 'es-toolkit';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { AssetGrid } from '@/components/import/AssetGrid';
import { LimitedAccessNotice } from '@/components/import/LimitedAccessNotice';
import { PhotoAccessPrompt } from '@/components/import/PhotoAccessPrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { VideoAsset } from '@/src/device/photoLibrary';
import { useAssetDays } from '@/src/hooks/import/useAssetDays';

interface AssetBrowserProps {
  header: ReactElement;
  isAccessLimited: boolean;
  onImport: (assets: VideoAsset[]) => void;
  onUsePicker: () => void;
}

export function AssetBrowser({
  header,
  isAccessLimited,
  onImport,
  onUsePicker,
}: AssetBrowserProps): ReactElement {
  const { t } = useTranslation('import');
  const { days, isError, retry, loadMore } = useAssetDays();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectAssets = useCallback((assetIds: string[], isSelected: boolean) => {
    setSelectedIds(
      (ids) => new Set(isSelected ? [...ids, ...assetIds] : difference([...ids], assetIds)),
    );
  }, []);

  if (isError) {
    return (
      <ScrollScreen header={header}>
        <ErrorState onRetry={retry} />
      </ScrollScreen>
    );
  }
  if (days?.length === 0) {
    return (
      <ScrollScreen header={header}>
        {isAccessLimited ? (
          <PhotoAccessPrompt access="limited" onUsePicker={onUsePicker} />
        ) : (
          <EmptyState
            icon="videocam"
            title={t('browse.empty.title')}
            message={t('browse.empty.message')}
          />
        )}
      </ScrollScreen>
    );
  }

  const selectedAssets = (days ?? [])
    .flatMap((day) => day.assets)
    .filter((asset) => !asset.isImported && selectedIds.has(asset.id));
  const count = selectedAssets.length;
  const footer = (
    <Button
      label={count === 0 ? t('browse.selectPrompt') : t('browse.import', { count })}
      isDisabled={count === 0}
      onPress={() => onImport(selectedAssets)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {days ? (
        <AssetGrid
          days={days}
          selectedIds={selectedIds}
          header={isAccessLimited ? <LimitedAccessNotice /> : null}
          onSelect={selectAssets}
          onEndReached={loadMore}
        />
      ) : (
        <ClipGridSkeleton hasHeader aspectRatio={1} />
      )}
    </Screen>
  );
}
