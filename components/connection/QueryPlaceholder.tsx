import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { getErrorMessage } from '@/src/services/getErrorMessage';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** The offline, signed-out, error or loading state of a server query that has no data yet. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const hasValidTokens = useAuthStatus() === 'signedIn';

  if (!isOnline) {
    return (
      <EmptyState
        isCompact
        icon="cloud-offline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (!hasValidTokens) {
    return <EmptyState isCompact icon="lock-closed" tone="neutral" title={t('signedOut')} />;
  }
  if (query.error) {
    return <ErrorState isCompact message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return skeleton;
}
