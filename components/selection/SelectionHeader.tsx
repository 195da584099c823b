import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClipSelection } from '@/components/selection/useClipSelection';
import { IconButton } from '@/components/ui/IconButton';
import { LargeTitleHeader } from '@/components/ui/LargeTitleHeader';

export function SelectionHeader({ selection }: { selection: ClipSelection }): ReactElement {
  const { t } = useTranslation('library');
  return (
    <LargeTitleHeader
      title={t('selection.count', { count: selection.clipIds.length })}
      trailing={
        <IconButton
          icon="close"
          variant="bordered"
          label={t('selection.cancel')}
          onPress={selection.clearSelection}
        />
      }
    />
  );
}
