import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipCaption } from '@/components/playback/ClipCaption';
import { LoadChangeSummary } from '@/components/playback/LoadChangeSummary';
import { StatusPill } from '@/components/sharing/StatusPill';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { SharedClip } from '@/src/services/social/types';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

interface SharedClipCaptionProps {
  clip: SharedClip;
  collectionName?: string;
  /** The first clip of a transformation, from which the change is measured. */
  baselineClip?: SharedClip;
}

export function SharedClipCaption({
  clip,
  collectionName,
  baselineClip,
}: SharedClipCaptionProps): ReactElement {
  const { t } = useTranslation('feed');
  const units = useUnits();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <StatusPill icon="cloud-offline-outline" text={t('reactions.offline')} />}
      {collectionName ? <StatusPill icon="albums" text={collectionName} /> : null}
      <ClipCaption
        isPR={clip.isPR}
        title={formatTagNames(clip.tags)}
        load={formatLoad(clip, units)}
        detail={formatSessionDate(clip.sessionDate)}
      />
      {baselineClip && <LoadChangeSummary from={baselineClip} to={clip} />}
    </>
  );
}
