import { i18n } from '@/src/i18n';
import type { ImportResult } from '@/src/services/import/importBatch';
import type { ToastOptions } from '@/src/store/toastStore';
import { formatBytes } from '@/src/utils/formatBytes';
import { joinDetails } from '@/src/utils/formatList';

export function describeImportResult(result: ImportResult): ToastOptions {
  const t = i18n.getFixedT(null, 'import');
  const { alreadyImportedCount, failedCount, copiedBytes, interruption } = result;
  const importedCount = result.importedClipIds.length;
  const counts = joinDetails([
    importedCount > 0 && t('result.imported', { count: importedCount }),
    alreadyImportedCount > 0 && t('result.alreadyImported', { count: alreadyImportedCount }),
    failedCount > 0 && t('result.failed', { count: failedCount }),
  ]);

  if (interruption) {
    const help = t(`interruption.${interruption}.help`);
    return {
      title: t(`interruption.${interruption}.title`),
      message: counts ? `${counts}. ${help}` : help,
      tone: interruption === 'canceled' ? 'info' : 'error',
    };
  }
  if (failedCount > 0) {
    return {
      title: counts,
      message: t('result.failedHelp', { count: failedCount }),
      tone: 'error',
    };
  }
  return {
    title: counts,
    message: copiedBytes > 0 ? t('result.copied', { size: formatBytes(copiedBytes) }) : undefined,
    tone: importedCount > 0 ? 'success' : 'info',
  };
}
