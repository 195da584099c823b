import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_ACCESS_APPEARANCES } from '@/components/import/PhotoAccessPrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useOnboardingPhotoAccess } from '@/src/hooks/auth/useOnboardingPhotoAccess';

interface PhotoAccessStepProps {
  header: ReactNode;
  onFinish: () => void;
}

export function PhotoAccessStep({ header, onFinish }: PhotoAccessStepProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'onboarding.photos' });
  const { access, isRequesting, requestAccess, openSettings } = useOnboardingPhotoAccess(onFinish);
  const footer = (
    <>
      <Button
        label={t(`${access}.action`)}
        isLoading={isRequesting}
        onPress={access === 'undetermined' ? requestAccess : openSettings}
      />
      <Button label={t(`${access}.finish`)} variant="ghost" size="medium" onPress={onFinish} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <EmptyState
        {...PHOTO_ACCESS_APPEARANCES[access]}
        title={t(`${access}.title`)}
        message={t(`${access}.message`)}
      >
        <Footnote icon="lock-closed" text={t('footnote')} />
      </EmptyState>
    </ScrollScreen>
  );
}
