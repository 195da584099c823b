import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';
import { usePhotoAccessRequest } from '@/src/hooks/import/usePhotoAccess';

export const PHOTO_ACCESS_APPEARANCES = {
  undetermined: { icon: 'images', tone: 'accent' },
  limited: { icon: 'images', tone: 'gold' },
  denied: { icon: 'lock-closed', tone: 'gold' },
} as const;

interface PhotoAccessPromptProps {
  access: Exclude<PhotoLibraryAccess, 'full'>;
  onUsePicker: () => void;
}

export function PhotoAccessPrompt({ access, onUsePicker }: PhotoAccessPromptProps): ReactElement {
  const { t } = useTranslation('import');
  const requestAccess = usePhotoAccessRequest();
  return (
    <EmptyState
      {...PHOTO_ACCESS_APPEARANCES[access]}
      title={t(`browse.${access}.title`)}
      message={t(`browse.${access}.message`)}
    >
      <Button label={t(`browse.${access}.action`)} onPress={requestAccess} />
      <Button label={t('browse.usePicker')} variant="secondary" onPress={onUsePicker} />
    </EmptyState>
  );
}
