import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DangerZone } from '@/components/ui/DangerZone';
import { Text } from '@/components/ui/Text';
import { useRemoveCloudCopies } from '@/src/hooks/backup/useRemoveCloudCopies';
import { useIsOnline } from '@/src/hooks/useIsOnline';

export function RemoveCloudCopiesCard(): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'removal' });
  const removal = useRemoveCloudCopies();
  const isOnline = useIsOnline();
  return (
    <DangerZone title={t('heading')} message={t('message')}>
      <Button
        label={t('title')}
        variant="danger"
        size="medium"
        isDisabled={!isOnline}
        isLoading={removal.isPending}
        onPress={() => removal.mutate()}
      />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('offline')}
        </Text>
      )}
    </DangerZone>
  );
}
