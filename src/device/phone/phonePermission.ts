import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/src/device/permission';

/** Android prompts again after a first refusal, so `canAskAgain` decides, and not `status`. */
export function toPermissionStatus({
  granted,
  canAskAgain,
}: Pick<PermissionResponse, 'granted' | 'canAskAgain'>): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
