import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { getErrorMessage } from '@/src/services/getErrorMessage';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  skeleton: ReactNode;
}

/** The offline, error or loading state of a server query that has no data yet. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps): ReactNode {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();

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
  if (query.error) {
    return <ErrorState isCompact message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return skeleton;
}
