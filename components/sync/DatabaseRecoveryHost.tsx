import { formatISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDatabaseRecovery } from '@/src/hooks/sync/useDatabaseRecovery';
import { formatFullDate } from '@/src/utils/formatDate';

/** Tells the user that a corrupt library was replaced. Mounted once for each account. */
export function DatabaseRecoveryHost(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { notice, dismissNotice } = useDatabaseRecovery();
  if (!notice) return null;

  const { snapshotAt } = notice;
  const date = snapshotAt && formatFullDate(formatISO(snapshotAt, { representation: 'date' }));
  return (
    <Dialog
      isOpen
      icon={date ? 'shield-checkmark' : 'warning'}
      tone={date ? 'accent' : 'danger'}
      title={date ? t('recovery.restoredTitle') : t('recovery.resetTitle')}
      message={date ? t('recovery.restoredMessage', { date }) : t('recovery.resetMessage')}
      onClose={dismissNotice}
    >
      <Button label={t('recovery.dismiss')} size="medium" onPress={dismissNotice} />
    </Dialog>
  );
}
