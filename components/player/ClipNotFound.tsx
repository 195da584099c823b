import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';

export function ClipNotFound({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('player');

  return (
    <NotFoundState
      icon="film"

      title={t('notFound.title')}
      message={t('notFound.message')}
      onGoBack={onClose}
    />
  );
}
