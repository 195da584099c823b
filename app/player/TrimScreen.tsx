import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipNotFound } from '@/components/player/ClipNotFound';
import { EditorSkeleton } from '@/components/player/EditorSkeleton';
import { TrimEditor } from '@/components/trim/TrimEditor';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useClip } from '@/src/hooks/useClip';
import type { RootScreenProps } from '@/src/types/navigation';

export function TrimScreen({ navigation, route }: RootScreenProps<'Trim'>): ReactElement {
  const { t } = useTranslation('player');
  const { data: clip, status, refetch } = useClip(route.params.clipId);

  if (clip) return <TrimEditor clip={clip} onClose={navigation.goBack} />;
  return (
    <ScrollScreen header={<NavigationHeader title={t('trim.title')} onClose={navigation.goBack} />}>
      {status === 'pending' && <EditorSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {status === 'success' && <ClipNotFound onClose={navigation.goBack} />}
    </ScrollScreen>
  );
}
