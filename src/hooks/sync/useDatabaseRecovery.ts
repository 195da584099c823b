import {
  findRecoveryNotice,
  type RecoveryNotice,
  setRecoveryNoticePending,
} from '@/src/db/repositories/recoveryRepository';
import { useLibraryMutation } from '@/src/hooks/useLibraryMutation';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';

interface DatabaseRecovery {
  /** Set from a recovery, which can also happen in the background, until the user has seen it. */
  notice: RecoveryNotice | null;
  dismissNotice(): void;
}

export function useDatabaseRecovery(): DatabaseRecovery {
  const { data: notice = null } = useLibraryQuery(['recoveryNotice'], findRecoveryNotice);
  const dismissal = useLibraryMutation((transaction) =>
    setRecoveryNoticePending(transaction, false),
  );
  // A full disk must not leave the dialog impossible to close.
  return { notice: dismissal.isError ? null : notice, dismissNotice: () => dismissal.mutate() };
}
