import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ApiError } from '@/src/api/errors';
import { getErrorMessage } from '@/src/services/getErrorMessage';

interface RequestErrorBannerProps {
  error: unknown;
  onRetry: () => void;
}

export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation('common');
  if (!error) return null;
  const isRejection = error instanceof ApiError && error.status < 500;
  return (
    <Banner
      tone="danger"
      icon={isRejection ? 'alert-circle' : 'cloud-offline'}
      title={getErrorMessage(error)}
      action={isRejection ? undefined : { label: t('retry'), onPress: onRetry }}
    />
  );
}
