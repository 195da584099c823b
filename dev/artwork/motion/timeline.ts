import type { Pose } from '../figure/rig';
import { getClampedItem, sampleSpline } from '../graphics/interpolation';

export type Timeline = readonly (readonly [timeSec: number, pose: Pose])[];

export function getDurationSec(timeline: Timeline): number {
  return getClampedItem(timeline, timeline.length - 1)[0];
}

export function samplePose(timeline: Timeline, timeSec: number): Pose {
  const sampled = { ...getClampedItem(timeline, 0)[1] };
  for (const channel of Object.keys(sampled) as (keyof Pose)[]) {
    sampled[channel] = sampleSpline(
      timeline.map(([keyTimeSec, pose]) => [keyTimeSec, pose[channel]]),
      timeSec,
    );
  }
  return sampled;
}
