import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

/** Reloads the JavaScript runtime, since rendering again would reuse a service that failed to load. */
export function ErrorScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'crash' });
  return (
    <ScrollScreen>
      <EmptyState icon="alert-circle" tone="danger" title={t('title')} message={t('message')}>
        <Button icon="refresh" label={t('restart')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </ScrollScreen>
  );
}
