import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function ClipNotFound({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('player');

  return (
    <EmptyState
      icon="film-outline"
      tone="neutral"
      title={t('notFound.title')}
      message={t('notFound.message')}
    >
      <Button label={t('notFound.goBack')} variant="secondary" onPress={onClose} />
    </EmptyState>
  );
}
