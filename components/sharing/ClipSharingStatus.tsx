import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReactionSummary } from '@/components/sharing/ReactionSummary';
import { StatusPill } from '@/components/sharing/StatusPill';
import { TextButton } from '@/components/ui/TextButton';
import { useShareProgress } from '@/src/hooks/sharing/useShareProgress';
import { isSharePending } from '@/src/services/sharing/sharingRules';
import type { Clip } from '@/src/types/library';

/** Tells the owner whether friends can watch `clip`. Renders nothing for a private clip. */
export function ClipSharingStatus({ clip }: { clip: Clip }): ReactElement | null {
  const { t } = useTranslation('sharing');

  if (clip.moderationState === 'removed') {
    return <StatusPill icon="ban" iconColor="danger" text={t('status.removed')} />;
  }
  if (clip.moderationState === 'underReview') {
    return <StatusPill icon="eye-off" iconColor="gold" text={t('status.underReview')} />;
  }
  if (isSharePending(clip)) return <ShareProgressPill clip={clip} />;
  return clip.shared ? <ReactionSummary key={clip.id} clipId={clip.id} /> : null;
}

function ShareProgressPill({ clip }: { clip: Clip }): ReactElement {
  const { icon, text, isFailed, fraction, action } = useShareProgress(clip);

  return (
    <StatusPill
      icon={icon}
      iconColor={isFailed ? 'danger' : 'onVideo'}
      text={text}
      progress={fraction}
      trailing={action && <TextButton {...action} textVariant="label" />}
    />
  );
}
