import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useOnlyCopyCount } from '@/src/hooks/settings/useOnlyCopyCount';

export function OnlyCopyWarning(): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const count = useOnlyCopyCount();
  if (count === 'unknown')
    return <Banner icon="warning" tone="gold" title={t('onlyCopiesUnknown')} />;
  if (count === 0) return null;
  return (
    <Banner
      icon="warning"
      tone="gold"
      title={t('onlyCopies', { count })}
      message={t('onlyCopiesMessage', { count })}
    />
  );
}
