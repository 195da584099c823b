import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { AssetBrowser } from '@/components/import/AssetBrowser';
import { PhotoAccessPrompt } from '@/components/import/PhotoAccessPrompt';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { VideoAsset } from '@/src/device/photoLibrary';
import { usePhotoAccess } from '@/src/hooks/import/usePhotoAccess';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import type { RootScreenProps } from '@/src/types/navigation';

/** "Browse by day": the photo library's videos, grouped as they would be in the library. */
export function PhotoLibraryScreen({ navigation }: RootScreenProps<'PhotoLibrary'>): ReactElement {
  const { t } = useTranslation('import');
  const { data: access, isError, refetch } = usePhotoAccess();
  const { importAssets, importFromPicker } = useVideoImport();
  const header = <NavigationHeader title={t('browse.title')} onClose={navigation.goBack} />;

  function handleImport(assets: VideoAsset[]): void {
    navigation.goBack();
    importAssets(assets);
  }

  function handleUsePicker(): void {
    navigation.goBack();
    importFromPicker();
  }

  if (access === undefined) {
    return (
      <Screen header={header}>
        {isError ? (
          <ErrorState onRetry={refetch} />
        ) : (
          <ClipGridSkeleton hasHeader aspectRatio={1} />
        )}
      </Screen>
    );
  }
  if (access === 'undetermined' || access === 'denied') {
    return (
      <ScrollScreen header={header}>
        <PhotoAccessPrompt access={access} onUsePicker={handleUsePicker} />
      </ScrollScreen>
    );
  }
  return (
    <AssetBrowser
      header={header}
      isAccessLimited={access === 'limited'}
      onImport={handleImport}
      onUsePicker={handleUsePicker}
    />
  );
}
