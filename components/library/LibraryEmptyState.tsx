import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import { useAccountServices } from '@/src/hooks/useServices';

export function LibraryEmptyState(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { importFromPicker } = useVideoImport();
  const { sync, videoImport } = useAccountServices();
  const isRestoring = useStore(sync.statusStore, (status) => status.isRestoring);
  const isImporting = useStore(videoImport.store, ({ progress }) => progress !== null);

  if (isImporting) return <ClipGridSkeleton hasHeader />;
  if (isRestoring) {
    return (
      <EmptyState
        icon="cloud-download"
        title={t('restoring.title')}
        message={t('restoring.message')}
      />
    );
  }
  return (
    <EmptyState icon="film" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.import')} icon="add" onPress={() => importFromPicker()} />
      <Button
        label={t('browseByDay')}
        icon="images-outline"
        variant="secondary"
        onPress={() => navigation.navigate('PhotoLibrary')}
      />
    </EmptyState>
  );
}
