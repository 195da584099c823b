import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  isCompact?: boolean;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, isCompact, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
      isCompact={isCompact}
    >
      <Button
        label={t('retry')}
        icon="refresh"
        variant="secondary"
        size={isCompact ? 'medium' : 'large'}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
