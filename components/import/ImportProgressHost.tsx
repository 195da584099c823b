import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { describeImportResult } from '@/components/import/describeImportResult';
import { ImportProgressCard } from '@/components/import/ImportProgressCard';
import { useAccountServices } from '@/src/hooks/useServices';
import type { ImportResult } from '@/src/services/import/importBatch';
import { showToast, type ToastOptions } from '@/src/store/toastStore';

/** Runs the import service, and shows each import's progress and result. Mounted once per account. */
export function ImportProgressHost(): ReactElement | null {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { videoImport } = useAccountServices();
  const { isPicking, progress } = useStore(videoImport.store);

  function getNextAction(result: ImportResult): ToastOptions['action'] {
    if (result.interruption === 'pickerFailed') {
      const label = t('interruption.pickerFailed.browse');
      return { label, onPress: () => navigation.navigate('PhotoLibrary') };
    }
    if (result.importedClipIds.length === 0) return undefined;
    return {
      label: t('result.quickTag'),
      onPress: () => navigation.navigate('BatchTagging', { clipIds: result.importedClipIds }),
    };
  }

  const showResult = useEffectEvent((result: ImportResult) => {
    showToast({ ...describeImportResult(result), action: getNextAction(result) });
  });

  useEffect(() => videoImport.start(), [videoImport]);
  useEffect(
    () =>
      videoImport.store.subscribe(({ latestResult }, previous) => {
        if (latestResult && latestResult !== previous.latestResult) showResult(latestResult);
      }),
    [videoImport],
  );

  if (!isPicking && !progress) return null;
  return <ImportProgressCard progress={progress} onCancel={videoImport.cancel} />;
}
