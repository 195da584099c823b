import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';

interface NotFoundStateProps {
  icon: IconName;
  title: string;
  message: string;
  onGoBack: () => void;
}

/** For a screen whose subject no longer exists. */
export function NotFoundState({ onGoBack, ...content }: NotFoundStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState {...content} tone="neutral">
      <Button label={t('goBack')} variant="secondary" onPress={onGoBack} />
    </EmptyState>
  );
}
