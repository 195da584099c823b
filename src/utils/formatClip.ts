import { compact } from 'es-toolkit';

import { i18n } from '@/src/i18n';
import type { Clip, WeightUnit } from '@/src/types/library';
import { getCloudStatus, getUnavailableReason } from '@/src/utils/clipStatus';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatDuration } from '@/src/utils/formatDuration';
import { formatTagNames } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

/** Formats the trimmed length. A clip shorter than half a second reads "0:01", never "0:00". */
export function formatClipDuration({
  durationSec,
  trimStartSec,
  trimEndSec,
}: Pick<Clip, 'durationSec' | 'trimStartSec' | 'trimEndSec'>): string {
  return formatDuration(Math.max(1, (trimEndSec ?? durationSec) - (trimStartSec ?? 0)));
}

/** The accessible name of a clip: "Squat, 140 kg × 3, PR, Backed up, Today, 0:14". */
export function describeClip(clip: Clip, displayUnit: WeightUnit): string {
  const unavailableReason = getUnavailableReason(clip);
  const cloudStatus = getCloudStatus(clip);
  return compact([
    formatTagNames(clip.tags) || i18n.t('clips:untagged'),
    formatLoad(clip, displayUnit),
    clip.isPR && i18n.t('clips:personalRecord'),
    clip.isFavorite && i18n.t('clips:favorite'),
    unavailableReason && i18n.t(`clips:availability.${unavailableReason}`),
    cloudStatus && i18n.t(`clips:status.${cloudStatus}`),
    formatSessionDate(clip.sessionDate),
    formatClipDuration(clip),
  ]).join(', ');
}
