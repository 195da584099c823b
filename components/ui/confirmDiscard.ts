import { i18n } from '@/src/i18n';
import { requestConfirmation } from '@/src/store/dialogStore';

/** Resolves to true when the user agrees to lose unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    icon: 'create',
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}
